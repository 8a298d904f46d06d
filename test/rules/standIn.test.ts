import { expect, it } from "vitest"
import { answers } from "../stand-in/answers"

it.each([...answers].map(([route, answer]) => [`${route.method} ${route.path}`, route, answer]))(
  "the stand-in answers %s as the contract says",
  (_name, route, answer) => expect(route.output.parse(answer)).toEqual(answer),
)
