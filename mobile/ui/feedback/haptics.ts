import * as Haptics from "expo-haptics"
import { Platform } from "react-native"

// On Android an impact runs the vibration motor, even for someone who has turned touch feedback off.
export const feelTap = () =>
  void (Platform.OS === "android"
    ? Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Virtual_Key)
    : Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light))

export const feelSuccess = () => void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)
