const { ios: purposes } = require("./locales/en.json")

const apiUrl = process.env.ZWIRN_API_URL
const buildNumber = process.env.ZWIRN_BUILD_NUMBER ?? "1"
if (apiUrl && !(apiUrl.startsWith("https://") && URL.canParse(apiUrl))) {
  throw new Error("ZWIRN_API_URL is wrong: set it to the server's https address.")
}
if (!/^[1-9]\d*$/.test(buildNumber)) throw new Error("ZWIRN_BUILD_NUMBER is wrong: set it to a whole number from 1.")

// What reaches the server, in the words of Apple's privacy manifest.
const collectedData = [
  "Name",
  "EmailAddress",
  "PhysicalAddress",
  "PaymentInfo",
  "PurchaseHistory",
  "PhotosorVideos",
  "CustomerSupport",
  "UserID",
  "DeviceID",
  "ProductInteraction",
  "OtherDataTypes",
].map((kind) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${kind}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ["NSPrivacyCollectedDataTypePurposeAppFunctionality"],
}))

// expo-notifications brings these for a count on the app's icon, which Zwirn doesn't show.
const badgePermissions = Object.entries({
  android: ["READ_APP_BADGE"],
  "com.anddoes.launcher": ["UPDATE_COUNT"],
  "com.htc.launcher": ["READ_SETTINGS", "UPDATE_SHORTCUT"],
  "com.huawei.android.launcher": ["CHANGE_BADGE", "READ_SETTINGS", "WRITE_SETTINGS"],
  "com.majeur.launcher": ["UPDATE_BADGE"],
  "com.oppo.launcher": ["READ_SETTINGS", "WRITE_SETTINGS"],
  "com.sec.android.provider.badge": ["READ", "WRITE"],
  "com.sonyericsson.home": ["BROADCAST_BADGE"],
  "com.sonymobile.home": ["PROVIDER_INSERT_BADGE"],
  "me.everything.badger": ["BADGE_COUNT_READ", "BADGE_COUNT_WRITE"],
}).flatMap(([owner, names]) => names.map((name) => `${owner}.permission.${name}`))

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Zwirn",
  slug: "zwirn",
  scheme: "zwirn",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "default",
  userInterfaceStyle: "light",
  icon: "./assets/icon.png",
  locales: { de: "./locales/de.json", en: "./locales/en.json" },
  ios: {
    infoPlist: purposes,
    bundleIdentifier: "de.zwirn.app",
    buildNumber,
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: collectedData },
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: "de.zwirn.app",
    versionCode: Number(buildNumber),
    allowBackup: false,
    // The libraries and Expo's template declare these for features that the app doesn't use.
    blockedPermissions: [
      "android.permission.ACCESS_FINE_LOCATION",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_SETTINGS",
      "com.google.android.c2dm.permission.RECEIVE",
      "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
      ...badgePermissions,
    ],
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: "#0B0B0B" },
  },
  plugins: [
    "./requireApiUrl",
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
  extra: { apiUrl: apiUrl?.replace(/\/$/, "") },
}
