import { TextInput, View, type TextInputProps } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { colours, MAX_FONT_SCALE } from "@/theme/tokens"
import { Icon } from "../primitives/Icon"
import { IconButton } from "../primitives/IconButton"
import { useAutoFocus } from "./useAutoFocus"

interface Props extends TextInputProps {
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, autoFocus, ...props }: Props) {
  const t = useCommonTexts()
  const [input, focusesAtOnce] = useAutoFocus(autoFocus)
  return (
    <View className="justify-center">
      <TextInput
        ref={input}
        autoFocus={focusesAtOnce}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondary}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        {...props}
        className="min-h-12 w-full rounded-pill bg-raised px-11 font-regular text-[16px] text-ink"
      />
      <View className="pointer-events-none absolute left-4">
        <Icon name="search" size={18} colour="secondary" />
      </View>
      {props.value !== "" && (
        <IconButton
          icon="x"
          iconSize={18}
          label={t("clearField")}
          onPress={() => props.onChangeText("")}
          className="absolute right-1"
        />
      )}
    </View>
  )
}
