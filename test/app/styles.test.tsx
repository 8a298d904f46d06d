// The other tests ignore classes. These draw the app through NativeWind's runtime for phones, as a release does.
import { beforeAll, describe, expect, it, jest } from "@jest/globals"
import { fireEvent, screen } from "@testing-library/react-native"
import { cssToReactNativeRuntimeOptions } from "nativewind/dist/metro/common"
import { execFileSync } from "node:child_process"
import { Platform } from "react-native"
import { cssToReactNativeRuntime } from "react-native-css-interop/dist/css-to-rn"
import { injectData } from "react-native-css-interop/dist/runtime/native/styles"
import { product, variant } from "../stand-in/samples"
import { openApp, standInPerTest } from "./support/app"

function mockJsxRuntime(name) {
  const runtime = jest.requireActual(name)
  const wrapped =
    (jsx) =>
    (type, props, ...rest) =>
      jest.requireActual("react-native-css-interop/dist/runtime/wrap-jsx").default(jsx)(type, props, ...rest)
  return { ...runtime, jsx: wrapped(runtime.jsx), jsxs: wrapped(runtime.jsxs), jsxDEV: wrapped(runtime.jsxDEV) }
}
jest.mock("react/jsx-runtime", () => mockJsxRuntime("react/jsx-runtime"))
jest.mock("react/jsx-dev-runtime", () => mockJsxRuntime("react/jsx-dev-runtime"))

let rules

beforeAll(() => {
  const css = execFileSync(process.execPath, [require.resolve("tailwindcss/lib/cli"), "--input", "theme/main.css"], {
    cwd: `${__dirname}/../../mobile`,
    env: { ...process.env, NATIVEWIND_OS: Platform.OS },
    stdio: "pipe",
  })
  const compiled = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 })
  rules = compiled.rules
  injectData(compiled)
  // It also maps ImageBackground, which React Native has deprecated.
  jest.spyOn(console, "warn").mockImplementationOnce(() => undefined)
  jest.requireActual("react-native-css-interop/dist/runtime/components")
})

it("every class means something on a phone", () => {
  const isLost = ({ warnings = [] }) => warnings.some(({ property }) => !property.startsWith("-moz-"))
  // Tailwind takes any word in the source for a class, such as "static" in a comment. Ours have a dash.
  const classes = Object.keys(rules).filter((name) => name.includes("-"))
  expect(classes).toContain("rounded-pill")
  expect(classes.filter((name) => isLost(rules[name]))).toEqual([])
})

describe("on screen", () => {
  const standIn = standInPerTest()

  it.each([
    ["", "New in"],
    ["products", "Filter"],
    ["cart", "Total"],
    ["checkout", "Place order and pay"],
    ["account/profile", "Save"],
  ])("no class on /%s is left on a part that ignores it", async (path, text) => {
    await openApp(standIn, path, { signedIn: true })
    expect(await screen.findByText(text)).toHaveStyle({ fontFamily: expect.stringMatching(/^Geist/) })
    const unstyled = screen.container.queryAll(({ props }) => props.className || props.contentContainerClassName)
    expect(unstyled.map(({ type, props }) => [type, props.className])).toEqual([])
  })

  it("a button keeps its classes while it is pressed, and springs back", async () => {
    await openApp(standIn, `products/${product.id}?variantId=${variant.id}`)
    const button = await screen.findByRole("button", { name: "Add to cart" })
    const look = { backgroundColor: "#0b0b0b", minHeight: 48, borderRadius: 28 }

    await fireEvent(button, "pressIn")
    expect(button).toHaveStyle({ ...look, opacity: 0.75, transform: [{ scale: 0.98 }] })
    await fireEvent(button, "pressOut")
    expect(button).toHaveStyle({ ...look, opacity: undefined, transform: undefined })
  })

  it("a field changes its classes without being made anew, which would close the keyboard", async () => {
    await openApp(standIn, "sign-in")
    const field = await screen.findByLabelText("Password")
    expect(field).toHaveStyle({ borderColor: "#8e8e93", fontSize: 16, paddingRight: 48 })
    await fireEvent(field, "focus")
    expect(field).toBeOnTheScreen()
    expect(field).toHaveStyle({ borderColor: "#0b0b0b" })
  })
})
