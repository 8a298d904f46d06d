import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from "expo-haptics"

export const feelTap = () => void impactAsync(ImpactFeedbackStyle.Light)

export const feelSuccess = () => void notificationAsync(NotificationFeedbackType.Success)
