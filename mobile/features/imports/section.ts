import type { ConsoleSection } from "@/features/console/section"
import { Imports } from "./Imports"
import { sectionTitle } from "./texts"

export const importsSection: ConsoleSection = {
  name: "imports",
  title: sectionTitle,
  icon: "upload-cloud",
  Screen: Imports,
}
