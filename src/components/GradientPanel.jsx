import { useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Defs, LinearGradient, Rect, Stop } from "react-native-svg";
import { styles } from "../styles/components/GradientPanel.styles";
import { colors } from "../styles/theme";

/** The navy-to-green panel at the top of every screen. It extends under the status bar. */
export default function GradientPanel({ style, children }) {
  const insets = useSafeAreaInsets();
  const gradientId = useId();
  return (
    <View style={[styles.panel, { paddingTop: insets.top }]}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1.15" y2="0.4">
              <Stop offset="0" stopColor={colors.navy} />
              <Stop offset="1" stopColor={colors.forest} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View style={style}>{children}</View>
    </View>
  );
}
