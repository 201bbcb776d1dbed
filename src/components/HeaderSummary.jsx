import { View } from "react-native";
import { FIXED_AREA_MAX_FONT_SCALE, colors } from "../styles/theme";
import AppText from "./AppText";

const TEXT_PROPS = { numberOfLines: 3, maxFontSizeMultiplier: FIXED_AREA_MAX_FONT_SCALE };

/** A record's `title` over its `subtitle`, for a Header's content. */
export default function HeaderSummary({ title, subtitle }) {
  return (
    <View>
      <AppText {...TEXT_PROPS} role="heading" variant="title" color={colors.onNavy}>
        {title}
      </AppText>
      <AppText {...TEXT_PROPS} variant="secondary" color={colors.onNavySecondary}>
        {subtitle}
      </AppText>
    </View>
  );
}
