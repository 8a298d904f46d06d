module.exports = require("@zwirn/mobile/metro.base")(__dirname)
