const { withDangerousMod } = require("expo/config-plugins")

function check(config) {
  if (!config.extra.apiUrl) throw new Error("ZWIRN_API_URL is missing: put the server's https address in mobile/.env.")
  return config
}

/** A config plugin that stops `expo prebuild` if the app would have no server. Bundling alone needs none. */
module.exports = (config) => withDangerousMod(withDangerousMod(config, ["ios", check]), ["android", check])
