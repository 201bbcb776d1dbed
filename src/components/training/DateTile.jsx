import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { View } from "react-native";
import { styles } from "../../styles/components/training/DateTile.styles";
import { FIXED_AREA_MAX_FONT_SCALE, tones } from "../../styles/theme";
import AppText from "../AppText";

/** The month and day of `instant` in a `tone`. Decorative: show the date beside it. */
export default function DateTile({ instant, tone }) {
  const date = parseISO(instant);
  const { text, background } = tones[tone];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: background }]}>
      <AppText variant="chip" color={text} maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}>
        {format(date, "MMM")}
      </AppText>
      <AppText variant="section" color={text} maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}>
        {format(date, "d")}
      </AppText>
    </View>
  );
}
