import type { Printer } from "@/lib/device/printer"

/** Opens the page in a tab of its own, from where the browser can print it. */
export const browserPrinter: Printer = {
  sharePdf(_name, html) {
    window.open(URL.createObjectURL(new Blob([html], { type: "text/html" })))
    return Promise.resolve()
  },
}
