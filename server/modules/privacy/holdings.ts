import { accountData, type PersonalData } from "#modules/accounts/personalData"
import { addressData } from "#modules/addresses/personalData"
import { cardData } from "#modules/cards/personalData"
import { favouriteData } from "#modules/favourites/personalData"
import { receiptData } from "#modules/receipts/personalData"
import { ticketData } from "#modules/support/personalData"

/** Every module that keeps something about a person, from low to high. */
export const holdings: PersonalData[] = [accountData, cardData, addressData, favouriteData, receiptData, ticketData]
