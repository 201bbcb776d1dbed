import { useController } from "react-hook-form";
import { View } from "react-native";
import { styles } from "../../styles/components/forms/ChoiceField.styles";
import ChoiceChip from "../ChoiceChip";
import Field from "./Field";

/** Wrapping chips for the field `name` of a form's `control`. `options` is `[{value, label}]`. */
export default function ChoiceField({ control, name, label, hint, options }) {
  const {
    field: { ref, ...field },
    fieldState,
  } = useController({ control, name });
  return (
    <Field ref={ref} label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {options.map((option) => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            isSelected={option.value === field.value}
            onPress={() => field.onChange(option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
