import { invoice } from "./invoice"
import { sepaDebit } from "./sepaDebit"

/** The methods that need nothing but the retailer's bank account. */
export const bankMethods = [invoice, sepaDebit]
