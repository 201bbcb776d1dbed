import { Calendar } from "react-native-calendars";
import { useSessionState } from "../../store/hooks";
import { styles } from "../../styles/components/forms/CalendarDialog.styles";
import { colors } from "../../styles/theme";
import Button from "../Button";
import Dialog from "../Dialog";
import Icon from "../Icon";
import CalendarDay from "./CalendarDay";

const CALENDAR_THEME = {
  monthTextColor: colors.text,
  textMonthFontWeight: "800",
  textSectionTitleColor: colors.secondaryText,
  textDayHeaderFontWeight: "700",
};

/** Calls `onSelect` with a date (YYYY-MM-DD) from `minDate` on, and then `onDismiss`. */
export default function CalendarDialog({ title, selectedDate, minDate, onSelect, onDismiss }) {
  const today = useSessionState((state) => state.today);
  const markedDates = {
    [today]: { today: true },
    ...(selectedDate && { [selectedDate]: { selected: true } }),
  };
  return (
    <Dialog
      title={title}
      onDismiss={onDismiss}
      footer={<Button variant="secondary" label="Cancel" onPress={onDismiss} />}
    >
      <Calendar
        initialDate={selectedDate || today}
        minDate={minDate}
        markedDates={markedDates}
        firstDay={1}
        hideExtraDays
        enableSwipeMonths
        theme={CALENDAR_THEME}
        style={styles.calendar}
        dayComponent={CalendarDay}
        renderArrow={(direction) => (
          <Icon name={`chevron-${direction}`} size={24} color={colors.text} />
        )}
        onDayPress={(day) => {
          onSelect(day.dateString);
          onDismiss();
        }}
      />
    </Dialog>
  );
}
