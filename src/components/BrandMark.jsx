import { Text, View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { styles } from "../styles/components/BrandMark.styles";
import { colors } from "../styles/theme";
import AppText from "./AppText";

/** The tick and the product's name, for use on the gradient. `isLarge` is the sign-in size. */
export default function BrandMark({ isLarge = false }) {
  const size = isLarge ? 40 : 34;
  const variant = isLarge ? "display" : "title";
  return (
    <View accessible role="img" aria-label="Tickmark" style={styles.row}>
      <Svg width={size} height={size} viewBox="0 0 36 36" fill="none" stroke={colors.accent}>
        <Rect x="1" y="1" width="34" height="34" rx="10" strokeWidth="2" />
        <Path d="M11 18.5l5 5 9.5-10.5" strokeWidth="3.5" />
      </Svg>
      <AppText variant={variant} color={colors.onNavy} allowFontScaling={false}>
        <Text style={styles.accent}>Tick</Text>mark
      </AppText>
    </View>
  );
}
