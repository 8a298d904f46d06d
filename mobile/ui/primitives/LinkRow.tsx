import { View } from "react-native"
import { useLargeText } from "../layout/useLargeText"
import { Badge, type BadgeLook } from "./Badge"
import { Icon, type IconName } from "./Icon"
import { Tappable } from "./Tappable"
import { Text, type Tone } from "./Text"

interface Props {
  label: string
  detail?: string
  detailTone?: Tone
  icon?: IconName
  badge?: { label: string; look: BadgeLook } | false
  onPress: () => void
}

/** A row that leads to another screen. */
export function LinkRow({ label, detail, detailTone = "secondary", icon, badge, onPress }: Props) {
  const needsRoom = useLargeText()
  return (
    <Tappable
      label={[label, detail, badge && badge.label].filter(Boolean).join(", ")}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 py-2"
    >
      {icon && !needsRoom && <Icon name={icon} />}
      <View className="flex-1">
        <Text weight={detail ? "semibold" : "regular"}>{label}</Text>
        {detail ? (
          <Text size="small" tone={detailTone}>
            {detail}
          </Text>
        ) : null}
        {badge && needsRoom && <Badge {...badge} className="mt-1 self-start" />}
      </View>
      {badge && !needsRoom && <Badge {...badge} />}
      <Icon name="chevron-right" size={18} colour="secondary" />
    </Tappable>
  )
}
