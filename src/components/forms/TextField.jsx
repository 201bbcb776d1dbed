import { use, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { TextInput, View } from "react-native";
import { styles } from "../../styles/components/forms/TextField.styles";
import { colors } from "../../styles/theme";
import { FocusedViewContext } from "../InputScrollView";
import Field from "./Field";

/**
 * A text input for the field `name` of a form's `control`. `trailing` is an element inside the
 * box. Takes TextInput's props, such as `multiline`, `placeholder` and `keyboardType`.
 */
export default function TextField({ control, name, label, hint, trailing, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef(null);
  const setFocusedView = use(FocusedViewContext);

  function handleFocus() {
    setIsFocused(true);
    setFocusedView?.(boxRef.current);
  }

  function handleBlur() {
    setIsFocused(false);
    setFocusedView?.(null);
    onBlur();
  }

  return (
    <Field label={label} hint={hint} error={error?.message}>
      <View ref={boxRef} style={[styles.box, isFocused && styles.focused, error && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={value ?? ""}
          onChangeText={onChange}
          onFocus={handleFocus}
          onBlur={handleBlur}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
