import { addressRoutes, type PostalAddress } from "@zwirn/contract/addresses/routes"
import type { RouteInput } from "@zwirn/contract/route"
import { api } from "@/lib/api/client"
import { useAnswerWriter, useRouteQuery } from "@/lib/api/queries"

export const useAddresses = () => useRouteQuery(addressRoutes.list, {}, { select: (book) => book.addresses })

export function useAddressBook() {
  const write = useAnswerWriter(addressRoutes.list)
  return {
    save: async (address: RouteInput<typeof addressRoutes.save>) => write({}, await api(addressRoutes.save, address)),
    remove: async (addressId: string) => write({}, await api(addressRoutes.remove, { addressId })),
  }
}

export const placeOf = ({ street, postcode, city }: PostalAddress) => `${street}\n${postcode} ${city}`
