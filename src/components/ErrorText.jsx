import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { colors } from "../styles/theme";
import AppText from "./AppText";

/** An error `message`, announced to screen readers when it appears. Renders nothing without one. */
export default function ErrorText({ message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <AppText role="alert" variant="label" color={colors.dangerText}>
      {message}
    </AppText>
  );
}
