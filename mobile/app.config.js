const { ios: purposes } = require("./locales/en.json")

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
  locales: { de: "./locales/de.json", en: "./locales/en.json" },
  ios: {
    infoPlist: purposes,
    bundleIdentifier: "de.zwirn.app",
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "de.zwirn.app",
    allowBackup: false,
    // The libraries declare these, but a coarse position, the system's photo picker and local notifications need none.
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.READ_EXTERNAL_STORAGE",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
    ],
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#0B0B0B" },
  },
  plugins: [
    "expo-background-task",
    ["expo-camera", { microphonePermission: false, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ["expo-image-picker", { microphonePermission: false }],
    [
      "expo-location",
      {
        isIosReducedAccuracyByDefault: true,
        locationFullAccuracyPermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["de", "en"] }],
    [
      "expo-notifications",
      { enableRemoteNotifications: false, icon: "./assets/notification-icon.png", color: "#8E1A26" },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    ["expo-splash-screen", { image: "./assets/splash.png", imageWidth: 200, backgroundColor: "#FFFFFF" }],
  ],
  extra: { apiUrl: apiUrl.replace(/\/$/, "") },
}
