import which from "which"

/** The machine's own Chromium, since Playwright is to download none. */
export function chromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ??
    ["chromium", "chromium-browser", "google-chrome"].map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!path) throw new Error("Chromium is not on the path. Install it, or set CHROMIUM_PATH.")
  return path
}
