import { Refusal } from "#platform/http/refusal"

export const wrongCredentials = () =>
  new Refusal(401, "wrong_credentials", {
    de: "E-Mail-Adresse oder Passwort stimmen nicht.",
    en: "The e-mail address or the password is wrong.",
  })

export const wrongCode = () =>
  new Refusal(
    422,
    "wrong_code",
    {
      de: "Der Code stimmt nicht oder ist abgelaufen. Prüfen Sie ihn oder fordern Sie einen neuen an.",
      en: "The code is wrong or has expired. Check it, or ask for a new one.",
    },
    { field: "code" },
  )
