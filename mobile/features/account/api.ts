import { accountRoutes } from "@zwirn/contract/accounts/routes"
import { api } from "@/lib/api/client"
import { fleeting, useRouteQuery } from "@/lib/api/queries"
import { currentLanguage } from "@/lib/i18n/language"
import { updateUser, useUser } from "@/store/session"

/** Keeps the stored profile current, and has the server write its mails in the language that the app shows. */
export function useProfileSync() {
  useRouteQuery(
    accountRoutes.me,
    {},
    {
      ...fleeting,
      enabled: useUser() !== null,
      async queryFn() {
        const language = currentLanguage()
        const known = await api(accountRoutes.me, {})
        // An account that waits to be erased takes no changes.
        const staysAsItIs = known.language === language || known.deletionRequestedAt !== null
        const user = staysAsItIs ? known : await api(accountRoutes.updateMe, { language })
        updateUser(user)
        return user
      },
    },
  )
}
