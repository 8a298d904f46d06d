import { defineTexts } from "@/lib/i18n/defineTexts"

export const useScannerTexts = defineTexts("scanner", {
  title: { de: "Etikett scannen", en: "Scan a label" },
  idle: {
    de: "Größe nicht im Regal?\nBarcode fotografieren und online bestellen.",
    en: "Your size isn't on the rail?\nPhotograph the barcode and order online.",
  },
  photographing: { de: "Bitte ruhig halten …", en: "Hold still …" },
  reading: { de: "Barcode wird gelesen …", en: "Reading the barcode …" },
  lookingUp: { de: "Artikel wird gesucht …", en: "Looking for the item …" },
  shutter: { de: "Barcode fotografieren", en: "Photograph the barcode" },
  torch: { de: "Licht", en: "Torch" },
  gallery: { de: "Foto auswählen", en: "Choose a photo" },

  holdStill: {
    de: "Kein Barcode erkannt. Halten Sie ihn ruhig und ganz in den Rahmen, etwa 20 cm entfernt.",
    en: "No barcode found. Hold it still and wholly inside the frame, about 20 cm away.",
  },
  tooDark: {
    de: "Das Foto ist zu dunkel. Schalten Sie oben rechts das Licht ein.",
    en: "The photo is too dark. Switch on the torch at the top right.",
  },
  typeInstead: {
    de: "Wieder kein Barcode. Streichen Sie das Etikett glatt und meiden Sie Spiegelungen, oder tippen Sie die Nummer ein.",
    en: "Still no barcode. Smooth the label and avoid reflections, or type the number.",
  },
  noCodeInPhoto: {
    de: "Auf diesem Foto ist kein Barcode mit 13 Ziffern lesbar. Wählen Sie eine Nahaufnahme, oder tippen Sie die Nummer ein.",
    en: "No 13-digit barcode can be read in this photo. Choose a close-up, or type the number.",
  },
  photoFailed: {
    de: "Das Foto ließ sich nicht verarbeiten. Versuchen Sie ein neues, oder tippen Sie die Nummer ein.",
    en: "The photo could not be processed. Try another one, or type the number.",
  },

  typeNumber: { de: "Nummer eintippen", en: "Type the number" },
  number: { de: "Nummer unter dem Barcode", en: "Number under the barcode" },
  numberHint: { de: "13 Ziffern, auch die einzelne ganz links", en: "All 13 digits, from the far left" },
  find: { de: "Artikel suchen", en: "Find the item" },

  denied: { de: "Kein Zugriff auf die Kamera", en: "No access to the camera" },
  deniedHint: {
    de: "Zwirn braucht die Kamera, um den Barcode auf dem Etikett zu lesen. Das Foto bleibt auf Ihrem Gerät und wird danach gelöscht.",
    en: "Zwirn needs the camera to read the barcode on the label. The photo stays on your device and is deleted afterwards.",
  },
  allow: { de: "Kamera erlauben", en: "Allow the camera" },
  broken: { de: "Die Kamera startet nicht", en: "The camera won't start" },
  brokenHint: {
    de: "Vielleicht nutzt eine andere App sie gerade. Sie finden den Artikel auch über seine Nummer.",
    en: "Another app may be using it. You can also find the item by its number.",
  },

  unknown: { de: "Artikel nicht im Online-Sortiment gefunden.", en: "Item not found in the online range." },
  numberRead: { de: "Nummer {{number}}", en: "Number {{number}}" },
  kept: {
    de: "Die Nummer ist notiert, wir suchen den Artikel später.",
    en: "The number is saved. We'll look for the item as soon as we can.",
  },
  found: { de: "Wir haben den Artikel jetzt gefunden.", en: "We have now found the item." },
  view: { de: "Artikel ansehen", en: "View the item" },
  foundLater_one: { de: "Artikel gefunden: siehe „Zuletzt gescannt“", en: "Item found: see “Recent scans”" },
  foundLater_other: {
    de: "{{count}} Artikel gefunden: siehe „Zuletzt gescannt“",
    en: "{{count}} items found: see “Recent scans”",
  },

  recent: { de: "Zuletzt gescannt", en: "Recent scans" },
  recentWaiting_one: { de: "Zuletzt gescannt, 1 wartet auf Empfang", en: "Recent scans, 1 waiting for a connection" },
  recentWaiting_other: {
    de: "Zuletzt gescannt, {{count}} warten auf Empfang",
    en: "Recent scans, {{count}} waiting for a connection",
  },
  waiting: { de: "Wird gesucht, sobald Sie Empfang haben.", en: "We'll look for it once you have a connection." },
  forgetAll: { de: "Alle entfernen", en: "Remove all" },
  forgetAllTitle: { de: "Alle Scans entfernen?", en: "Remove all scans?" },
  forgetAllHint: {
    de: "Die Liste wird von diesem Gerät gelöscht. Warenkorb und Favoriten bleiben.",
    en: "The list will be deleted from this device. Your cart and favourites stay.",
  },
  none: { de: "Noch nichts gescannt", en: "Nothing scanned yet" },
  noneHint: {
    de: "Was Sie in der Filiale scannen, finden Sie hier wieder, auch wenn Sie dort keinen Empfang hatten.",
    en: "What you scan in a store is kept here, even if you had no connection there.",
  },
})
