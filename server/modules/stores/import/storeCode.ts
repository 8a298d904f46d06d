import { code } from "#modules/feeds/cells"

export const STORE_CODE_HEADERS = `filialnummer, filialnr, filialcode, filial id, filialkürzel, store id, store number,
  store no, geschäftscode, branch code, branch id, location code, location id`

/** Codes compare without letter case. */
export const storeCode = (cell: string) => code(cell)?.toUpperCase()
