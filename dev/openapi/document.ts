import { refusalBody } from "@zwirn/contract/refusal"
import { file, hasJsonBody, type Access, type Route } from "@zwirn/contract/route"
import { allRoutes } from "@zwirn/contract/routes"
import { answerSchemas, inputSchema, type JsonSchema } from "./schemas"

export const OPENAPI_FILE = new URL("../../docs/openapi.json", import.meta.url)

const bearer = (description: string) => ({ type: "http", scheme: "bearer", description })

const securitySchemes = {
  session: bearer("The token from POST /auth/login. A staff route names the role that it needs."),
  warehouse: bearer("The setting WAREHOUSE_TOKEN."),
  till: bearer("The setting TILL_TOKEN."),
  signature: {
    type: "apiKey",
    in: "header",
    name: "webhook-signature",
    description: "By Standard Webhooks with WAREHOUSE_WEBHOOK_SECRET, beside webhook-id and webhook-timestamp.",
  },
}

const SECURITY: Record<Access, Partial<Record<keyof typeof securitySchemes, string[]>>[]> = {
  public: [],
  guest: [{}, { session: [] }],
  customer: [{ session: [] }],
  agent: [{ session: ["agent"] }],
  merchandiser: [{ session: ["merchandiser"] }],
  warehouse: [{ warehouse: [] }],
  till: [{ till: [] }],
  signed: [{ signature: [] }],
}

const ANY_FILE = { "*/*": {} }
const json = (schema: JsonSchema | undefined) => ({ "application/json": { schema } })

/** `GET /orders/:orderId` is `getOrdersByOrderId`. */
const operationId = ({ method, path }: Route) =>
  method.toLowerCase() + path.replaceAll(":", "by/").replace(/\W+(\w)/g, (_, initial: string) => initial.toUpperCase())

/** Where a field of the input travels, unless that is the body. */
function placeOf(route: Route, field: string) {
  const header = route.headers?.[field]
  if (header) return { name: header, in: "header" }
  if (route.path.split("/").includes(`:${field}`)) return { name: field, in: "path" }
  return hasJsonBody(route) || field === route.fileField ? undefined : { name: field, in: "query" }
}

function describeInput(route: Route) {
  const input = inputSchema(route.input)
  const fields = Object.entries(input.properties ?? {})
  const parameters = [
    ...fields.flatMap(([field, schema]) => {
      const place = placeOf(route, field)
      return place ? { ...place, required: input.required?.includes(field) ?? false, schema } : []
    }),
    { $ref: "#/components/parameters/Language" },
  ]
  if (route.fileField) return { parameters, requestBody: { required: true, content: ANY_FILE } }
  if (!hasJsonBody(route)) return { parameters }

  const isInBody = (field: string) => !placeOf(route, field)
  const body = {
    ...input,
    properties: input.properties && Object.fromEntries(fields.filter(([field]) => isInBody(field))),
    required: input.required?.filter(isInBody),
  }
  return { parameters, requestBody: { required: true, content: json(body) } }
}

const describeRoute = (route: Route, answer: JsonSchema | undefined) => ({
  operationId: operationId(route),
  tags: route.path.match(/(?<=^\/)(staff\/)?[^/]+/g),
  security: SECURITY[route.access],
  ...describeInput(route),
  responses: {
    [route.status ?? 200]: { description: "Success", content: answer ? json(answer) : ANY_FILE },
    default: { $ref: "#/components/responses/Refusal" },
  },
})

/** The whole contract in OpenAPI 3.1, as the text of its file. */
export async function openApiText() {
  const answeringJson = allRoutes.filter(({ output }) => output !== file)
  const outputs = Object.fromEntries(answeringJson.map((route) => [operationId(route), route.output]))
  const { answers, named } = await answerSchemas({ ...outputs, refusal: refusalBody })

  const paths: Record<string, object> = {}
  for (const route of allRoutes) {
    const path = route.path.replace(/:(\w+)/g, "{$1}")
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: describeRoute(route, answers[operationId(route)]) }
  }

  const document = {
    openapi: "3.1.0",
    info: { title: "Zwirn", version: "1", description: "Made by `npm run openapi`. api.md tells how to call it." },
    paths,
    components: {
      securitySchemes,
      parameters: {
        Language: { name: "Accept-Language", in: "header", schema: { type: "string", examples: ["de", "en"] } },
      },
      responses: { Refusal: { description: "Any answer from 400 up", content: json(answers.refusal) } },
      schemas: named,
    },
  }
  return `${JSON.stringify(document, null, 2)}\n`
}
