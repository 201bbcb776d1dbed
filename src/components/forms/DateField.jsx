import { useState } from "react";
import { useController } from "react-hook-form";
import { formatLongDate } from "../../lib/format";
import AppText from "../AppText";
import CalendarDialog from "./CalendarDialog";
import SelectBox from "./SelectBox";

/** A calendar date (YYYY-MM-DD) for the field `name` of a form's `control`, from `minDate` on. */
export default function DateField({
  control,
  name,
  label,
  hint,
  minDate,
  placeholder = "Choose a date",
}) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const valueText = field.value ? formatLongDate(field.value) : "";

  return (
    <>
      <SelectBox
        ref={ref}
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
        <CalendarDialog
          title={label}
          selectedDate={field.value}
          minDate={minDate}
          onSelect={field.onChange}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
