const apiUrl = process.env.ZWIRN_API_URL ?? "https://api.zwirn.example"
if (!apiUrl.startsWith("https://")) throw new Error("ZWIRN_API_URL is wrong: set it to the server's https address.")

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Zwirn",
  slug: "zwirn",
  scheme: "zwirn",
  version: "1.0.0",
  platforms: ["ios", "android"],
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  ios: { bundleIdentifier: "de.zwirn.app", supportsTablet: true, config: { usesNonExemptEncryption: false } },
  android: {
    package: "de.zwirn.app",
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#0B0B0B" },
  },
  plugins: [
    ["expo-localization", { supportedLocales: ["de", "en"] }],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 200, backgroundColor: "#FFFFFF" }],
  ],
  extra: { apiUrl: apiUrl.replace(/\/$/, "") },
}
