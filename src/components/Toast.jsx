import { useEffect, useState } from "react";
import { Pressable, View } from "react-native";
import { styles } from "../styles/components/Toast.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors, tones } from "../styles/theme";
import AppText from "./AppText";
import { useAnnouncement } from "./hooks/useAnnouncement";
import { useBreakPoints } from "./hooks/useBreakPoints";
import Icon from "./Icon";

const ICONS = { success: "check-circle", danger: "alert-circle", normal: "information" };

/**
 * Draws the library's `toast`, which a press dismisses. While mounted at the bottom, it adds its
 * height to the state of `setTotalHeight`.
 */
export default function Toast({ toast, setTotalHeight }) {
  const { message, type, placement, onHide } = toast;
  const [height, setHeight] = useState(0);
  const fitText = useBreakPoints();
  useAnnouncement(message);

  useEffect(() => {
    if (placement !== "bottom") return undefined;
    setTotalHeight((totalHeight) => totalHeight + height);
    return () => setTotalHeight((totalHeight) => totalHeight - height);
  }, [placement, height, setTotalHeight]);

  return (
    <View
      style={[styles.frame, placement === "top" && styles.frameOverHeader]}
      onLayout={({ nativeEvent }) => setHeight(Math.round(nativeEvent.layout.height))}
    >
      <Pressable role="alert" onPress={onHide} style={styles.toast}>
        <Icon name={ICONS[type]} size={20} color={tones[type]?.border ?? colors.accent} />
        <AppText
          color={colors.onNavy}
          maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
          style={styles.message}
        >
          {fitText(message, "body")}
        </AppText>
      </Pressable>
    </View>
  );
}
