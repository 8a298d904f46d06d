import { accountData, type PersonalData } from "#modules/accounts/personalData"
import { addressData } from "#modules/addresses/personalData"
import { favouriteData } from "#modules/favourites/personalData"
import { ticketData } from "#modules/support/personalData"

/** Every module that keeps something about a person, from low to high. */
export const holdings: PersonalData[] = [accountData, addressData, favouriteData, ticketData]
