import { allRoutes } from "@zwirn/contract/routes"
import { readFileSync } from "node:fs"
import { expect, test } from "vitest"
import { OPENAPI_FILE, openApiText } from "../../dev/openapi/document"

const text = await openApiText()
const document = JSON.parse(text)
const { paths } = document

test("docs/openapi.json says what the contract says", () => {
  const saved = JSON.parse(readFileSync(OPENAPI_FILE, "utf8"))
  expect(saved, "docs/openapi.json is out of date. Run `npm run openapi`").toEqual(document)
})

test("each route is an operation of its own, with all of its path's parameters", () => {
  const operations = Object.keys(paths).flatMap((path) =>
    Object.keys(paths[path]).map((method) => ({ path, ...paths[path][method] })),
  )
  expect(new Set(operations.map(({ operationId }) => operationId)).size).toBe(allRoutes.length)
  for (const { path, parameters } of operations) {
    const described = parameters.filter((one) => one.in === "path" && one.required).map(({ name }) => `{${name}}`)
    expect(described.sort(), path).toEqual((path.match(/{\w+}/g) ?? []).sort())
  }
})

test("each reference leads somewhere", () => {
  for (const [, target] of text.matchAll(/"\$ref": "#\/(.+)"/g)) {
    expect(document).toHaveProperty(target.split("/"))
  }
})

test("an input is spread over headers and body as the server reads it", () => {
  const { parameters, requestBody, security, responses } = paths["/orders"].post
  expect(parameters[0]).toMatchObject({ name: "Idempotency-Key", in: "header", required: true })
  expect(requestBody.content["application/json"].schema.required).toEqual(["payment", "expectedTotal"])
  expect([security, Object.keys(responses)]).toEqual([[{ session: [] }], ["201", "default"]])
})
