import { AccessibilityInfo, Platform } from "react-native";

/** Returns the messages that the app has announced to screen readers, oldest first. */
export function getAnnouncements() {
  const announce = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    default: AccessibilityInfo.announceForAccessibility,
  });
  return announce.mock.calls.map(([message]) => message);
}
