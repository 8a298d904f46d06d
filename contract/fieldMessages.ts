import { z } from "zod"
import { language, type Language, type Text } from "./language"

/** Gives a refinement its own words: `.refine(isPostcode, saying({ de, en }))`. */
export const saying = (text: Text) => ({ params: { text } })

const ownWords = z.object({ text: z.record(language, z.string()) })

const missing: Text = { de: "Bitte füllen Sie dieses Feld aus.", en: "Please fill in this field." }
const invalid: Text = { de: "Diese Angabe ist ungültig.", en: "This entry is not valid." }

function describe(issue: z.core.$ZodRawIssue): Text {
  if (issue.input === undefined || issue.input === "") return missing
  switch (issue.code) {
    case "custom":
      return ownWords.safeParse(issue.params).data?.text ?? invalid
    case "too_small":
      return issue.origin === "string"
        ? { de: `Bitte mindestens ${issue.minimum} Zeichen.`, en: `Please use at least ${issue.minimum} characters.` }
        : { de: `Bitte mindestens ${issue.minimum}.`, en: `The minimum is ${issue.minimum}.` }
    case "too_big":
      return issue.origin === "string"
        ? { de: `Bitte höchstens ${issue.maximum} Zeichen.`, en: `Please use at most ${issue.maximum} characters.` }
        : { de: `Bitte höchstens ${issue.maximum}.`, en: `The maximum is ${issue.maximum}.` }
    case "invalid_value": {
      const choices = issue.values.join(", ")
      return { de: `Möglich sind: ${choices}.`, en: `Choose one of: ${choices}.` }
    }
    default:
      return invalid
  }
}

/** Parse options that word every problem for a person. The app's forms and the server use the same ones. */
export const messagesIn = (chosen: Language) => ({
  error: (issue: z.core.$ZodRawIssue) => describe(issue)[chosen],
})
