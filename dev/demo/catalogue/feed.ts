import { cloths } from "./cloths"
import { picturesOf } from "./productPictures"
import type { Product } from "./products"
import { styles } from "./styles"
import { descriptionOf } from "./wording"

const genders = { women: "female", men: "male", kids: "unisex" }

const amount = (cents?: number) => (cents === undefined ? "" : `${(cents / 100).toFixed(2)} EUR`)

/** A row in Google Merchant's columns for each size of each colour. */
export function feedRows(product: Product) {
  const { groupId, title, brand, prices, department } = product
  const { productType, fit = "" } = styles[product.garment]
  return product.tiles.flatMap((tile, index) => {
    const [picture, closeUp] = picturesOf(product, tile)
    return tile.variants.map(({ size, gtin, quantity }, sizeIndex) => ({
      id: `${groupId}-${index + 1}${sizeIndex + 1}`,
      item_group_id: groupId,
      title: title.de,
      title_en: title.en,
      description: descriptionOf(product, "de"),
      description_en: descriptionOf(product, "en"),
      brand: brand.name,
      exclusive: String(brand.exclusive),
      gtin,
      gender: genders[department],
      age_group: department === "kids" ? "kids" : "adult",
      product_type: productType,
      color: tile.fabric.colour,
      size,
      fit,
      material: cloths[product.cloth].material,
      price: amount(prices.regular),
      sale_price: amount(prices.sale),
      member_price: amount(prices.member),
      quantity,
      maker_contact: brand.contact,
      image_link: picture?.file,
      additional_image_link: closeUp?.file,
    }))
  })
}
