import { importCards } from "#modules/cards/import/importCards"
import { importCatalogue } from "#modules/catalogue/import/importCatalogue"
import { importStock } from "#modules/stores/import/importStock"
import { importStores } from "#modules/stores/import/importStores"

export const importers = { catalogue: importCatalogue, stores: importStores, stock: importStock, cards: importCards }
