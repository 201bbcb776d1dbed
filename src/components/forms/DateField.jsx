import { useState } from "react";
import { useController } from "react-hook-form";
import { Calendar } from "react-native-calendars";
import { formatLongDate } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { styles } from "../../styles/components/forms/DateField.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import Button from "../Button";
import Dialog from "../Dialog";
import Icon from "../Icon";
import CalendarDay from "./CalendarDay";
import SelectBox from "./SelectBox";

const CALENDAR_THEME = {
  monthTextColor: colors.text,
  textMonthFontWeight: "800",
  textSectionTitleColor: colors.secondaryText,
  textDayHeaderFontWeight: "700",
};

/** A calendar date (YYYY-MM-DD) for the field `name` of a form's `control`, from `minDate` on. */
export default function DateField({
  control,
  name,
  label,
  hint,
  minDate,
  placeholder = "Choose a date",
}) {
  const { field, fieldState } = useController({ control, name });
  const today = useSessionState((state) => state.today);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);
  const valueText = field.value ? formatLongDate(field.value) : "";
  const markedDates = {
    [today]: { today: true },
    ...(field.value && { [field.value]: { selected: true } }),
  };

  return (
    <>
      <SelectBox
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        valueText={valueText}
        placeholder={placeholder}
        icon="calendar-outline"
        onPress={() => setIsOpen(true)}
      >
        <AppText>{valueText}</AppText>
      </SelectBox>
      {isOpen && (
        <Dialog
          title={label}
          onDismiss={closeDialog}
          footer={<Button variant="secondary" label="Cancel" onPress={closeDialog} />}
        >
          <Calendar
            initialDate={field.value || today}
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
              field.onChange(day.dateString);
              closeDialog();
            }}
          />
        </Dialog>
      )}
    </>
  );
}
