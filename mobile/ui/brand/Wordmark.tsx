import { Text, type Tone } from "../primitives/Text"

export function Wordmark({ tone }: { tone?: Tone }) {
  // The margin takes back the spacing after the last letter.
  return (
    <Text
      size="heading"
      weight="extrabold"
      tone={tone}
      allowFontScaling={false}
      className="-mr-1 uppercase"
      style={{ letterSpacing: 4 }}
    >
      Zwirn
    </Text>
  )
}
