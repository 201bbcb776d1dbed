import { Pressable } from "react-native";
import { formatLongDate } from "../../lib/format";
import { styles } from "../../styles/components/forms/CalendarDay.styles";
import { FIXED_AREA_MAX_FONT_SCALE, mixins } from "../../styles/theme";
import AppText from "../AppText";

/** One day of DateField's calendar. The props are those of react-native-calendars' `dayComponent`. */
export default function CalendarDay({ date, state, marking, onPress }) {
  const isSelected = Boolean(marking?.selected);
  const isDisabled = state === "disabled";
  return (
    <Pressable
      role="button"
      aria-label={formatLongDate(date.dateString)}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={({ pressed }) => [
        styles.day,
        marking?.today && styles.today,
        isSelected && styles.selected,
        pressed && mixins.pressed,
      ]}
    >
      <AppText
        maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
        style={[isDisabled && styles.disabledText, isSelected && styles.selectedText]}
      >
        {date.day}
      </AppText>
    </Pressable>
  );
}
