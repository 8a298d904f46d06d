import { cx } from "class-variance-authority"
import { Tappable } from "./Tappable"
import { Text, type Tone } from "./Text"

interface Props {
  label: string
  spokenLabel?: string
  onPress: () => void
  tone?: Tone
  className?: string
}

export function TextLink({ label, spokenLabel, onPress, tone, className }: Props) {
  return (
    <Tappable
      label={spokenLabel ?? label}
      onPress={onPress}
      className={cx("min-h-11 min-w-11 max-w-full justify-center py-2", className)}
    >
      <Text size="small" tone={tone} className="underline">
        {label}
      </Text>
    </Tappable>
  )
}
