import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

function announceMessage(message) {
  // By default VoiceOver interrupts itself, and would read only the last of a form's errors.
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces each truthy `message` to screen readers. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
