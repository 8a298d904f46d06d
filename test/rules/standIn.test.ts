import { expect, it, onTestFinished } from "vitest"
import { answers } from "../stand-in/answers"
import { sampleId, variant } from "../stand-in/samples"
import { startStandIn } from "../stand-in/standIn"

it.each([...answers].map(([route, answer]) => [`${route.method} ${route.path}`, route, answer]))(
  "the stand-in answers %s as the contract says",
  (_name, route, answer) => expect(route.output.parse(answer)).toEqual(answer),
)

it.each([
  ["POST", "/auth/login"],
  ["GET", "/products"],
  ["GET", `/variants?ean=${variant.ean}`],
  ["GET", `/stores/${sampleId(9)}/stock`],
  ["POST", "/cart/sync"],
  ["POST", "/orders"],
  ["POST", "/returns"],
  ["POST", "/cards/link"],
  ["POST", "/receipts"],
  ["POST", "/tickets"],
])("the stand-in serves %s %s, and can be slow, fail or refuse there", async (method, path) => {
  const standIn = await startStandIn()
  onTestFinished(standIn.stop)
  const call = () => fetch(standIn.url + path, { method })

  const usual = await (await call()).json()
  const route = [...answers.keys()].find((known) => standIn.callsTo(known).length > 0)
  expect(usual).toEqual(answers.get(route))

  const release = standIn.slow(route)
  const late = call()
  await expect.poll(() => standIn.callsTo(route)).toHaveLength(2)
  expect(await Promise.race([late, "waiting"])).toBe("waiting")
  release()
  expect(await (await late).json()).toEqual(usual)

  standIn.refuse(route, 409, { message: "No." })
  expect((await call()).status).toBe(409)
  standIn.fail(route)
  await expect(call()).rejects.toThrow("fetch failed")
})
