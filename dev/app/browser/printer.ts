import type { Printer } from "@/lib/device/printer"

/** Opens the page in a tab of its own, where the browser's print dialog makes the PDF. */
export const browserPrinter: Printer = {
  sharePdf(_name, html) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })))
    tab?.addEventListener("load", () => tab.print())
    return Promise.resolve()
  },
}
