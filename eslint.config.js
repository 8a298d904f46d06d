import expo from "eslint-config-expo/flat.js"
import prettier from "eslint-config-prettier"
import { defineConfig, globalIgnores } from "eslint/config"
import globals from "globals"
import { configs as typescript } from "typescript-eslint"
import { zones } from "./eslint.boundaries.js"

const root = import.meta.dirname
const typeCheckedRules = Object.assign({}, ...typescript.recommendedTypeChecked.map(({ rules }) => rules))

const banImports = (files, group, message) => ({
  files,
  rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
})

export default defineConfig(
  globalIgnores(["**/dist", "**/.expo", "**/.cache", "**/test-results"]),
  expo,
  prettier,
  {
    settings: {
      "import/resolver": { typescript: { project: `${root}/mobile/tsconfig.json` } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: root, zones }],
      "import/no-cycle": ["error", { ignoreExternal: true }],
    },
  },
  { files: ["**/*.{js,cjs}"], languageOptions: { globals: globals.node } },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["test/**"],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: root } },
    rules: {
      ...typeCheckedRules,
      "@typescript-eslint/no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "@typescript-eslint/switch-exhaustiveness-check": ["error", { considerDefaultExhaustiveForUnions: true }],
    },
  },
  {
    // Elsewhere, loops over pixels may assert that an index is inside its array.
    files: ["{contract,server,mobile}/**/*.{ts,tsx}"],
    rules: { "@typescript-eslint/no-non-null-assertion": "error" },
  },
  {
    ignores: ["mobile/**", "dev/app/**"],
    rules: { "expo/no-dynamic-env-var": "off", "expo/no-env-var-destructuring": "off" },
  },
  {
    files: ["test/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        {
          selector: "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: "Await it, or a property that fails leaves its test green.",
        },
      ],
    },
  },
  banImports(["{contract,scanner}/**"], ["node:*", "react*", "expo*"], "This runs on the phone and on the server."),
  {
    files: ["mobile/**/*.{ts,tsx}"],
    ignores: ["mobile/theme/**"],
    rules: {
      "no-restricted-globals": ["error", { name: "__DEV__", message: "Hand a stand-in in from the dev entry." }],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[value=/#[0-9a-f]{6}/i]", message: "Colours stand once, in mobile/theme." },
        { selector: "Literal[value='web']", message: "What a browser needs lives in dev/app." },
      ],
    },
  },
)
