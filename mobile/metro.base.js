const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

/** The bundler's settings for an Expo project that shows this app. */
module.exports = (projectRoot) =>
  withNativeWind(getDefaultConfig(projectRoot), {
    input: `${__dirname}/theme/main.css`,
    configPath: `${projectRoot}/tailwind.config.js`,
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  })
