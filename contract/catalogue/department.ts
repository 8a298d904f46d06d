import { z } from "zod"
import type { Text } from "../language"

export const departments = ["women", "men", "kids"] as const
export const department = z.enum(departments)
export type Department = z.infer<typeof department>

export const departmentNames: Record<Department, Text> = {
  women: { de: "Damen", en: "Women" },
  men: { de: "Herren", en: "Men" },
  kids: { de: "Kinder", en: "Kids" },
}
