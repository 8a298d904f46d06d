const app = require("@zwirn/mobile/tailwind.config")

module.exports = { ...app, content: [...app.content, `${__dirname}/browser/**/*.{ts,tsx}`] }
