import { Platform } from "react-native"
import type { InputProps } from "@/ui/forms/Input"

/** The keyboard and the autofill for each kind of entry. */
export const fieldKinds = {
  // iOS saves a password together with the field that is marked as the user name.
  email: {
    inputMode: "email",
    autoComplete: "email",
    textContentType: "username",
    autoCapitalize: "none",
    autoCorrect: false,
  },
  password: { secret: true, autoComplete: "current-password", autoCapitalize: "none", autoCorrect: false },
  newPassword: { secret: true, autoComplete: "new-password", autoCapitalize: "none", autoCorrect: false },
  // Android takes "one-time-code" for one that comes by SMS.
  code: {
    inputMode: "numeric",
    autoComplete: Platform.OS === "android" ? "email-otp" : "one-time-code",
    autoFocus: true,
  },
  firstName: { autoComplete: "given-name", autoCapitalize: "words", autoCorrect: false },
  lastName: { autoComplete: "family-name", autoCapitalize: "words", autoCorrect: false },
} satisfies Record<string, Partial<InputProps>>
