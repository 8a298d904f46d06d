const { colours, radii, typeScale, widths } = require("./theme/tokens")

const inPixels = (value) => (Array.isArray(value) ? value.map(inPixels) : `${value}px`)
const scaleOf = (tokens) => Object.fromEntries(Object.entries(tokens).map(([name, value]) => [name, inPixels(value)]))

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: [`${__dirname}/{app,features,ui}/**/*.{ts,tsx}`],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: colours,
    borderRadius: scaleOf(radii),
    fontSize: scaleOf(typeScale),
    // Android can't pick a weight from a loaded family, so each weight is a family of its own.
    fontFamily: {
      regular: "Geist_400Regular",
      semibold: "Geist_600SemiBold",
      bold: "Geist_700Bold",
      extrabold: "Geist_800ExtraBold",
    },
    fontWeight: {},
    extend: { maxWidth: scaleOf(widths) },
  },
}
