const { resolve } = require("node:path")

// Expo's fetch needs a phone. With this it leaves Node's in place, which reaches the stand-in.
process.env.EXPO_PUBLIC_USE_RN_FETCH = "1"

const rootDir = resolve(__dirname, "../..")
const shippedAsSource = "(jest-)?(@?react-native|@?expo)|@react-navigation|@shopify|nativewind"

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir,
  roots: ["<rootDir>/test/app"],
  testMatch: ["**/*.test.{ts,tsx}"],
  resolver: "react-native-reanimated/jest/resolver.js",
  moduleNameMapper: { "\\.css$": "<rootDir>/test/app/support/noStyles.cjs", "^@/(.*)$": "<rootDir>/mobile/$1" },
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${shippedAsSource})`],
  setupFilesAfterEnv: ["<rootDir>/test/app/support/nativeModules.ts"],
})

module.exports = { rootDir, projects: ["ios", "android"].map(project), testTimeout: 120_000, maxWorkers: 2 }
