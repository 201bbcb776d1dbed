import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { joinInstant, splitInstant } from "../../domain/instants";
import { formatLongDate } from "../../lib/format";
import { useSessionState } from "../../store/hooks";
import { styles } from "../../styles/components/forms/DateTimeField.styles";
import AppText from "../AppText";
import Button from "../Button";
import WrappingColumn from "../WrappingColumn";
import CalendarDialog from "./CalendarDialog";
import SelectBox from "./SelectBox";
import TimeDialog from "./TimeDialog";

const DEFAULT_TIME = "10:00";
const MIN_DATE_WIDTH = 180;
const MIN_TIME_WIDTH = 98;

/**
 * An ISO instant, or null, for the field `name` of a form's `control`, shown in the device's zone
 * as a date box named `label` and a time box. `isOptional` offers to clear it. While it is empty,
 * the calendar opens at `defaultDate`, or else today.
 */
export default function DateTimeField({
  control,
  name,
  label = "Date",
  hint,
  defaultDate,
  isOptional = false,
}) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const today = useSessionState((state) => state.today);
  const [openPart, setOpenPart] = useState(null);
  const closeDialog = () => setOpenPart(null);
  const parts = field.value
    ? splitInstant(field.value)
    : { date: defaultDate ?? today, time: DEFAULT_TIME };
  const dateText = field.value ? formatLongDate(parts.date) : "";
  const timeText = field.value ? parts.time : "";

  // Joining unchanged parts would drop the seconds, and move an instant in a repeated DST hour.
  function setPart(part, value) {
    if (field.value && parts[part] === value) return;
    field.onChange(joinInstant({ ...parts, [part]: value }));
  }

  return (
    <View>
      <View style={styles.row}>
        <WrappingColumn minWidth={MIN_DATE_WIDTH} style={styles.date}>
          <SelectBox
            ref={ref}
            label={label}
            hint={hint}
            error={fieldState.error?.message}
            valueText={dateText}
            placeholder="Choose a date"
            icon="calendar-outline"
            onPress={() => setOpenPart("date")}
          >
            <AppText>{dateText}</AppText>
          </SelectBox>
        </WrappingColumn>
        <WrappingColumn minWidth={MIN_TIME_WIDTH}>
          <SelectBox
            label="Time"
            valueText={timeText}
            placeholder="Set"
            icon="clock-outline"
            onPress={() => setOpenPart("time")}
          >
            <AppText>{timeText}</AppText>
          </SelectBox>
        </WrappingColumn>
      </View>
      {isOptional && field.value ? (
        <Button
          variant="link"
          label="Clear date and time"
          style={styles.clear}
          onPress={() => field.onChange(null)}
        />
      ) : null}
      {openPart === "date" && (
        <CalendarDialog
          title={label}
          selectedDate={field.value ? parts.date : defaultDate}
          onSelect={(date) => setPart("date", date)}
          onDismiss={closeDialog}
        />
      )}
      {openPart === "time" && (
        <TimeDialog
          initialTime={parts.time}
          onSelect={(time) => setPart("time", time)}
          onDismiss={closeDialog}
        />
      )}
    </View>
  );
}
