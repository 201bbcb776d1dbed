import { addYears } from "date-fns/addYears";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { View } from "react-native";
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
  const [visibleDate, setVisibleDate] = useState(selectedDate || today);

  function addVisibleYears(yearCount) {
    const date = format(addYears(parseISO(visibleDate), yearCount), "yyyy-MM-dd");
    setVisibleDate(minDate && date < minDate ? minDate : date);
  }

  const footer = (
    <View style={styles.footer}>
      <Button
        variant="link"
        icon="minus"
        label="Year"
        accessibilityLabel="Previous year"
        onPress={() => addVisibleYears(-1)}
      />
      <Button
        variant="link"
        icon="plus"
        label="Year"
        accessibilityLabel="Next year"
        onPress={() => addVisibleYears(1)}
      />
      <Button variant="secondary" label="Cancel" style={styles.cancel} onPress={onDismiss} />
    </View>
  );
  return (
    <Dialog title={title} onDismiss={onDismiss} footer={footer}>
      <Calendar
        initialDate={visibleDate}
        onMonthChange={(month) => setVisibleDate(month.dateString)}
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
