module.exports = require("@zwirn/mobile/babel.config")
