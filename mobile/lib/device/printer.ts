export interface Printer {
  /** Lays the HTML out on A4, and offers the PDF to be saved, printed or sent. */
  sharePdf(name: string, html: string): Promise<void>
}
