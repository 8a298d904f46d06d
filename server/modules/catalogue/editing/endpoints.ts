import {
  staffBrandRoutes,
  staffCatalogueRoutes,
  staffColourRoutes,
  staffProductRoutes,
} from "@zwirn/contract/catalogue/staffRoutes"
import { readRecord, saveRecord } from "#modules/audit/editedRecords"
import { handle } from "#platform/http/endpoint"
import { brandRecords, listBrands } from "./brands"
import { listCategoryChoices } from "./categoryChoice"
import { colourRecords, listColourNames, UNKNOWN_NAMES } from "./colourNames"
import { IN_STATE, listProducts } from "./productList"
import { productRecords } from "./products"

const counted = (rows: string) => `(SELECT count(*) FROM (${rows} LIMIT 100) waiting)`

const WAITING = `
  SELECT ${counted(`SELECT FROM products WHERE ${IN_STATE.without_department} ORDER BY serial`)} AS "withoutDepartment",
         ${counted(UNKNOWN_NAMES)} AS "unknownColours"`

export const editingEndpoints = [
  handle(staffProductRoutes.list, ({ db }, { input }) => listProducts(db, input)),
  handle(staffProductRoutes.read, ({ db }, { input }) => readRecord(db, productRecords, input.recordId)),
  handle(staffProductRoutes.save, (context, call) => saveRecord(context, productRecords, call)),

  handle(staffBrandRoutes.list, ({ db }, { input }) => listBrands(db, input.q, input.cursor)),
  handle(staffBrandRoutes.read, ({ db }, { input }) => readRecord(db, brandRecords, input.recordId)),
  handle(staffBrandRoutes.save, (context, call) => saveRecord(context, brandRecords, call)),

  handle(staffColourRoutes.list, ({ db }, { input }) => listColourNames(db, input.q, input.cursor)),
  handle(staffColourRoutes.read, ({ db }, { input }) => readRecord(db, colourRecords, input.recordId)),
  handle(staffColourRoutes.save, (context, call) => saveRecord(context, colourRecords, call)),

  handle(staffCatalogueRoutes.categories, async ({ db }, { audience }) => ({
    categories: await listCategoryChoices(db, audience.language),
  })),
  handle(staffCatalogueRoutes.waiting, ({ db }) => db.one(WAITING)),
]
