import { cva } from "class-variance-authority"
import { useImperativeHandle, useState, type ComponentRef, type Ref } from "react"
import { TextInput, View, type TextInputProps } from "react-native"
import { useCommonTexts } from "@/lib/i18n/commonTexts"
import { colours, MAX_FONT_SCALE } from "@/theme/tokens"
import { IconButton } from "../primitives/IconButton"
import { Labelled } from "./Labelled"
import { useAutoFocus } from "./useAutoFocus"

const field = cva("w-full border bg-surface pl-4 font-regular text-[16px] text-ink", {
  variants: {
    state: { rest: "border-outline", focused: "border-ink", invalid: "border-danger" },
    multiline: { true: "min-h-32 rounded-sheet py-3 align-top", false: "min-h-12 rounded-pill py-2" },
    secret: { true: "pr-12", false: "pr-4" },
  },
})

export interface InputProps extends Omit<TextInputProps, "secureTextEntry"> {
  label: string
  /** For a screen reader, where several inputs have the same label. */
  spokenLabel?: string
  hint?: string
  error?: string
  /** A password, with a button that shows it. */
  secret?: boolean
  ref?: Ref<Pick<ComponentRef<typeof TextInput>, "focus">>
}

export function Input({
  label,
  spokenLabel = label,
  hint,
  error,
  secret = false,
  multiline = false,
  className,
  onBlur,
  autoFocus,
  ref,
  ...props
}: InputProps) {
  const t = useCommonTexts()
  const [isFocused, setFocused] = useState(false)
  const [isShown, setShown] = useState(false)
  const [input, focusesAtOnce] = useAutoFocus(autoFocus)
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), [input])
  const restingState = isFocused ? "focused" : "rest"

  return (
    <Labelled label={label} hint={hint} error={error} className={className}>
      <View className="justify-center">
        <TextInput
          {...props}
          ref={input}
          autoFocus={focusesAtOnce}
          aria-label={spokenLabel}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          multiline={multiline}
          secureTextEntry={secret && !isShown}
          placeholderTextColor={colours.muted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          // iOS's number pads have no return key. This names the button above them, which is otherwise English or missing.
          inputAccessoryViewButtonLabel={t(props.enterKeyHint === "next" ? "nextField" : "done")}
          onFocus={() => setFocused(true)}
          onBlur={(event) => {
            setFocused(false)
            onBlur?.(event)
          }}
          className={field({ state: error ? "invalid" : restingState, multiline, secret })}
        />
        {secret && (
          <IconButton
            icon={isShown ? "eye-off" : "eye"}
            iconSize={18}
            label={t(isShown ? "hidePassword" : "showPassword")}
            onPress={() => setShown(!isShown)}
            className="absolute right-1"
          />
        )}
      </View>
    </Labelled>
  )
}
