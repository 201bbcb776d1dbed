import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { Platform } from "react-native";

// The native pickers take and give a Date. This day has no DST change, so every time exists on it.
const REFERENCE_DATE = "2024-01-15";
const WHEEL_STYLE = { alignSelf: "center" };

const parseTime = (time) => parseISO(`${REFERENCE_DATE}T${time}`);
const formatTime = (date) => format(date, "HH:mm");

function InlinePicker({ time, onChange }) {
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      themeVariant="light"
      style={WHEEL_STYLE}
      value={parseTime(time)}
      onValueChange={(event, date) => onChange(formatTime(date))}
    />
  );
}

// The library's Android component reopens its dialog whenever a callback's identity changes.
function openSystemDialog({ time, onSelect, onDismiss }) {
  DateTimePickerAndroid.open({
    mode: "time",
    value: parseTime(time),
    onValueChange: (event, date) => onSelect(formatTime(date)),
    onDismiss,
    onError: onDismiss,
  });
  return () => DateTimePickerAndroid.dismiss("time");
}

/**
 * Picks a time of day (HH:mm). Android has `openSystemDialog`, which returns a function that closes
 * the dialog. iOS has no such dialog, so it has `InlinePicker`, a wheel for the app's own.
 */
export const timePicker = Platform.OS === "android" ? { openSystemDialog } : { InlinePicker };
