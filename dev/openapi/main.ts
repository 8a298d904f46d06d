import { writeFile } from "node:fs/promises"
import { OPENAPI_FILE, openApiText } from "./document"

await writeFile(OPENAPI_FILE, await openApiText())
