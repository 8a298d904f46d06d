import type { User } from "@zwirn/contract/accounts/user"
import { View } from "react-native"
import { Card } from "@/ui/layout/Card"
import { useLargeText } from "@/ui/layout/useLargeText"
import { Text } from "@/ui/primitives/Text"

export function Identity({ user: { firstName, lastName, email } }: { user: User }) {
  const isStacked = useLargeText()
  const initials = [firstName, lastName].map(([initial]) => initial).join("")
  return (
    <Card className="flex-row flex-wrap items-center gap-4">
      <View aria-hidden className="h-14 w-14 items-center justify-center rounded-full bg-ink">
        <Text size="heading" weight="bold" tone="surface" allowFontScaling={false} className="uppercase">
          {initials}
        </Text>
      </View>
      <View className={isStacked ? "w-full" : "flex-1"}>
        <Text weight="bold">
          {firstName} {lastName}
        </Text>
        <Text size="small" tone="secondary">
          {email}
        </Text>
      </View>
    </Card>
  )
}
