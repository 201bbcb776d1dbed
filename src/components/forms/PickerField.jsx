import { useState } from "react";
import { useController } from "react-hook-form";
import AppText from "../AppText";
import Button from "../Button";
import Dialog from "../Dialog";
import { useIsKeyboardOpen } from "../hooks/useIsKeyboardOpen";
import OptionContent from "./OptionContent";
import PickerList from "./PickerList";
import SelectBox from "./SelectBox";

const MAX_LISTED_COUNT = 8;

/**
 * A searchable choice for the field `name` of a form's `control`.
 * - `options`: `[{value, label, code?, description?, avatarName?}]`, with string values.
 * - `isMultiple`: the field holds an array of at most `maxCount` values.
 * - `emptyMessage`: shown when there are no options.
 */
export default function PickerField({
  control,
  name,
  label,
  hint,
  options,
  placeholder = "Choose",
  searchPlaceholder = "Search",
  emptyMessage = "There's nothing to choose from yet.",
  isMultiple = false,
  maxCount = Infinity,
  isDisabled = false,
}) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  const isKeyboardOpen = useIsKeyboardOpen();
  const closeDialog = () => setIsOpen(false);
  const selectedValues = isMultiple ? field.value : [field.value];
  const selectedOptions = options.filter((option) => selectedValues.includes(option.value));

  function selectValue(value) {
    if (!isMultiple) {
      field.onChange(value);
      closeDialog();
    } else if (selectedValues.includes(value)) {
      field.onChange(selectedValues.filter((selectedValue) => selectedValue !== value));
    } else {
      field.onChange([...selectedValues, value]);
    }
  }

  // Cancel is hidden while the keyboard is open, so that short phones have room for the results.
  const footer = isMultiple ? (
    <Button label="Done" onPress={closeDialog} />
  ) : (
    !isKeyboardOpen && <Button variant="secondary" label="Cancel" onPress={closeDialog} />
  );
  return (
    <>
      <SelectBox
        ref={ref}
        label={label}
        hint={hint}
        error={fieldState.error?.message}
        valueText={selectedOptions.map((option) => option.code ?? option.label).join(", ")}
        placeholder={placeholder}
        icon="chevron-down"
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      >
        {selectedOptions.slice(0, MAX_LISTED_COUNT).map((option) => (
          <OptionContent key={option.value} option={option} isCompact />
        ))}
        {selectedOptions.length > MAX_LISTED_COUNT && (
          <AppText variant="label">and {selectedOptions.length - MAX_LISTED_COUNT} more</AppText>
        )}
      </SelectBox>
      {isOpen && (
        <Dialog title={label} isFullHeight onDismiss={closeDialog} footer={footer}>
          <PickerList
            options={options}
            selectedValues={selectedValues}
            isMultiple={isMultiple}
            maxCount={maxCount}
            searchPlaceholder={searchPlaceholder}
            emptyMessage={emptyMessage}
            onPressOption={selectValue}
          />
        </Dialog>
      )}
    </>
  );
}
