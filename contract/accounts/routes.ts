import { z } from "zod"
import { language } from "../language"
import { defineRoute, nothing } from "../route"
import { birthDate, email, mailedCode, newPassword, password, personName, session, user } from "./user"

export const accountRoutes = {
  register: defineRoute({
    method: "POST",
    path: "/auth/register",
    access: "public",
    input: z.object({
      email,
      password: newPassword,
      firstName: personName,
      lastName: personName,
      language: language.optional(),
    }),
    output: nothing,
    status: 202,
  }),
  verify: defineRoute({
    method: "POST",
    path: "/auth/verify",
    access: "public",
    // With the password, a code that someone else asked for under this address is refused.
    input: z.object({ email, code: mailedCode, password: password.optional() }),
    output: session,
  }),
  login: defineRoute({
    method: "POST",
    path: "/auth/login",
    access: "public",
    input: z.object({ email, password }),
    output: session,
  }),
  logout: defineRoute({
    method: "POST",
    path: "/auth/logout",
    access: "customer",
    openDuringDeletion: true,
    input: nothing,
    output: nothing,
  }),
  forgotPassword: defineRoute({
    method: "POST",
    path: "/auth/password/forgot",
    access: "public",
    input: z.object({ email }),
    output: nothing,
    status: 202,
  }),
  resetPassword: defineRoute({
    method: "POST",
    path: "/auth/password/reset",
    access: "public",
    input: z.object({ email, code: mailedCode, password: newPassword }),
    output: session,
  }),
  me: defineRoute({
    method: "GET",
    path: "/me",
    access: "customer",
    openDuringDeletion: true,
    input: nothing,
    output: user,
  }),
  updateMe: defineRoute({
    method: "PATCH",
    path: "/me",
    access: "customer",
    input: z
      .object({ firstName: personName, lastName: personName, birthDate: birthDate.nullable(), language })
      .partial(),
    output: user,
  }),
  // Every earlier token ends, so the answer has a new one.
  changePassword: defineRoute({
    method: "POST",
    path: "/me/password",
    access: "customer",
    input: z.object({ currentPassword: password, newPassword }),
    output: session,
  }),
  changeEmail: defineRoute({
    method: "POST",
    path: "/me/email",
    access: "customer",
    input: z.object({ email, currentPassword: password }),
    output: nothing,
    status: 202,
  }),
  confirmEmail: defineRoute({
    method: "POST",
    path: "/me/email/confirm",
    access: "customer",
    input: z.object({ email, code: mailedCode }),
    output: user,
  }),
}
