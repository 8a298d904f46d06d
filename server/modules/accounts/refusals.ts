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

/** For someone who is signed in. A 401 would end their session. */
export const wrongPassword = () =>
  new Refusal(
    422,
    "wrong_password",
    { de: "Das Passwort stimmt nicht.", en: "The password is wrong." },
    { field: "currentPassword" },
  )

export const sameEmail = () =>
  new Refusal(
    422,
    "same_email",
    { de: "Das ist bereits Ihre E-Mail-Adresse.", en: "This is already your e-mail address." },
    { field: "email" },
  )
