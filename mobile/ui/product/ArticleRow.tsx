import type { Article } from "@zwirn/contract/catalogue/product"
import type { ReactNode } from "react"
import { View } from "react-native"
import { useFormats } from "@/lib/i18n/formats"
import { useColumn } from "../layout/useColumn"
import { useLargeText } from "../layout/useLargeText"
import { Picture } from "../media/Picture"
import { Tappable } from "../primitives/Tappable"
import { Text } from "../primitives/Text"

const PICTURE_WIDTHS = { small: 56, large: 84 }

interface Props {
  article: Pick<Article, "brand" | "name" | "colour" | "size" | "image">
  size?: keyof typeof PICTURE_WIDTHS
  /** Makes the picture a link. */
  onOpen?: () => void
  /** A round button, which takes room from the brand's line only. */
  corner?: ReactNode
  /** Shown beside the name, such as a price or a link. */
  aside?: ReactNode
  /** Shown below the name. */
  children?: ReactNode
}

/** One piece in a cart, an order or another list. */
export function ArticleRow({ article, size = "small", onOpen, corner, aside, children }: Props) {
  const variant = useFormats().variant(article)
  const { isNarrow } = useColumn()
  const width = PICTURE_WIDTHS[useLargeText() || isNarrow ? "small" : size]
  const picture = <Picture source={article.image} width={width} className="rounded-tile" />

  return (
    <View className="flex-row items-start gap-3">
      {onOpen ? (
        <Tappable role="link" label={`${article.brand}, ${article.name}`} onPress={onOpen}>
          {picture}
        </Tappable>
      ) : (
        picture
      )}
      <View className="flex-1 justify-between gap-1.5 self-stretch">
        <View className="flex-row items-start gap-2">
          <View className="flex-1">
            <Text size="small" weight="semibold" className={corner ? "pr-8" : ""}>
              {article.brand}
            </Text>
            <Text size="small" tone="secondary">
              {article.name}
            </Text>
            {variant ? (
              <Text size="small" tone="secondary">
                {variant}
              </Text>
            ) : null}
          </View>
          {aside}
        </View>
        {children}
      </View>
      {corner && <View className="absolute -right-3 -top-3">{corner}</View>}
    </View>
  )
}
