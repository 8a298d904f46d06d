import type { Query } from "@tanstack/react-query"
import { fleeting, isStaffKey } from "@/lib/api/queries"
import { queryClient } from "@/lib/api/queryClient"

/** Query options for the console. Colleagues change its records too, so each is read anew whenever it is shown. */
export const live = { ...fleeting, staleTime: 0 }

/** After a write: reads again all that the console shows, be it list, record, counts or audit trail. */
export async function refreshConsole() {
  const predicate = ({ queryKey }: Query) => isStaffKey(queryKey)
  await queryClient.cancelQueries({ predicate })
  await queryClient.invalidateQueries({ predicate })
}
