import { cva, type VariantProps } from "class-variance-authority"
import { View } from "react-native"
import type { Colour } from "@/theme/tokens"
import { Icon, type IconName } from "./Icon"
import { Tappable, type TappableProps } from "./Tappable"
import { Text } from "./Text"

const iconButton = cva("h-11 w-11 items-center justify-center rounded-full", {
  variants: { onPicture: { true: "bg-surface" }, disabled: { true: "opacity-30" } },
})

interface Props extends TappableProps, Pick<VariantProps<typeof iconButton>, "onPicture"> {
  icon: IconName
  iconSize?: number
  colour?: Colour
  count?: number
}

export function IconButton({ icon, iconSize = 22, colour, count = 0, onPicture, className, ...props }: Props) {
  return (
    <Tappable {...props} className={iconButton({ onPicture, disabled: props.disabled, className })}>
      <Icon name={icon} size={iconSize} colour={colour} />
      {count > 0 && (
        <View className="absolute right-0 top-0.5 h-[18px] min-w-[18px] items-center justify-center rounded-full bg-accent px-1">
          <Text size="caption" weight="bold" tone="surface" allowFontScaling={false}>
            {count}
          </Text>
        </View>
      )}
    </Tappable>
  )
}
