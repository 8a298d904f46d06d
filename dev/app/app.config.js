const release = require("@zwirn/mobile/app.config")

// The release's settings name its assets from its own folder.
const settings = JSON.parse(JSON.stringify(release).replaceAll('"./', '"../../mobile/'))

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  ...settings,
  slug: "zwirn-dev",
  platforms: [...settings.platforms, "web"],
  // The dev entry gets its address from `npm run dev`.
  plugins: settings.plugins.filter((plugin) => plugin !== "../../mobile/requireApiUrl"),
  ios: { ...settings.ios, bundleIdentifier: `${settings.ios.bundleIdentifier}.dev` },
  android: { ...settings.android, package: `${settings.android.package}.dev` },
  web: { bundler: "metro", output: "single", favicon: settings.icon },
}
