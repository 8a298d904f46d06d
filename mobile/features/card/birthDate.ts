import { parseDate, typedDate, writeDate } from "@zwirn/contract/typedDate"
import { z } from "zod"
import { currentUser } from "@/store/session"

export const birthDateEntry = z.object({ birthDate: typedDate(parseDate) })

export const birthDateField = { name: "birthDate", parse: parseDate } as const

export function birthDateOfProfile() {
  const day = currentUser()?.birthDate
  return day ? writeDate(day) : ""
}
