import { File } from "expo-file-system"
import { printToFileAsync } from "expo-print"
import type { Printer } from "@/lib/device/printer"
import { systemFileSharer } from "./systemFileSharer"

// In points. expo-print's own default is US Letter.
const A4 = { width: 595, height: 842 }

export const systemPrinter: Printer = {
  async sharePdf(name, html) {
    // The printed file has a random name, which is what the recipient would see.
    const printed = new File((await printToFileAsync({ html, ...A4 })).uri)
    const bytes = await printed.bytes()
    printed.delete()
    await systemFileSharer.share(name, { mediaType: "application/pdf", bytes })
  },
}
