import { manipulatorPhotoReader } from "@/adapters/manipulatorPhotoReader"
import "./browser.css"
import { manipulatorPhotoShrinker } from "@/adapters/manipulatorPhotoShrinker"
import type { AppParts } from "@/lib/device/device"
import { i18n } from "@/lib/i18n/language"
import { showToast } from "@/ui/feedback/Toast"
import { markedBrightness } from "./brightness"
import { browserFilePicker } from "./filePicker"
import { downloadingFileSharer } from "./fileSharer"
import { browserPhotoStorage } from "./photoStorage"
import { pressControlsByKey } from "./keyboard"
import { swipeByMouse } from "./mouse"
import { browserPrinter } from "./printer"
import { bannerPushChannel, noBackgroundTask } from "./pushChannel"
import { browserTokenStore } from "./tokenStore"

async function copyText(text: string) {
  await navigator.clipboard.writeText(text)
  showToast(i18n.language === "de" ? "Link kopiert" : "Link copied")
}

function pointToSettings() {
  showToast(i18n.language === "de" ? "Siehe das Symbol in der Adressleiste" : "See the icon in the address bar", "info")
  return Promise.resolve()
}

/** What a browser has in place of a phone's parts. */
export function browser(apiUrl: string): AppParts {
  const markLanguage = () => (document.documentElement.lang = i18n.language)
  markLanguage()
  pressControlsByKey()
  swipeByMouse()
  i18n.on("languageChanged", markLanguage)

  return {
    // The journeys share one build among several servers.
    apiUrl: localStorage.getItem("dev.apiUrl") ?? apiUrl,
    tokenStore: browserTokenStore,
    fileSharer: downloadingFileSharer,
    pickFile: browserFilePicker,
    photoReader: manipulatorPhotoReader(browserPhotoStorage),
    shrinkPhoto: manipulatorPhotoShrinker(browserPhotoStorage),
    brightness: markedBrightness,
    pushChannel: bannerPushChannel,
    backgroundTask: noBackgroundTask,
    openSettings: pointToSettings,
    printer: browserPrinter,
    shareText: copyText,
  }
}
