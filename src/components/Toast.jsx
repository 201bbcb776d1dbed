import { useEffect } from "react";
import { AccessibilityInfo, Pressable } from "react-native";
import { styles } from "../styles/components/Toast.styles";
import { colors, tones } from "../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const ICONS = { success: "check-circle", danger: "alert-circle", normal: "information" };

/** One toast. `type` is "success", "danger" or "normal"; a press calls `onDismiss`. */
export default function Toast({ message, type = "normal", onDismiss }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Pressable role="alert" onPress={onDismiss} style={styles.toast}>
      <Icon name={ICONS[type]} size={20} color={tones[type]?.border ?? colors.accent} />
      <AppText color={colors.onNavy} style={styles.message}>
        {message}
      </AppText>
    </Pressable>
  );
}
