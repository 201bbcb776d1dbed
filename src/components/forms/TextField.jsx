import { createContext, use, useRef, useState } from "react";
import { useController } from "react-hook-form";
import { TextInput, View } from "react-native";
import { styles } from "../../styles/components/forms/TextField.styles";
import { colors } from "../../styles/theme";
import { InputScrollContext } from "../InputScrollView";
import Field from "./Field";

/** Holds the function that submits the enclosing FormScreen or FormDialog. */
export const FormSubmitContext = createContext(null);

/**
 * A text input for the field `name` of a form's `control`. `trailing` is an element inside the
 * box. Takes TextInput's props, such as `multiline`, `placeholder` and `keyboardType`. With
 * `returnKeyType="go"`, the return key submits the form.
 */
export default function TextField({ control, name, label, hint, trailing, style, ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const boxRef = useRef(null);
  const scrollControls = use(InputScrollContext);
  const submitForm = use(FormSubmitContext);

  function handleFocus() {
    setIsFocused(true);
    scrollControls?.setFocusedView(boxRef.current);
  }

  function handleBlur() {
    setIsFocused(false);
    scrollControls?.setFocusedView(null);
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
          onSubmitEditing={() => inputProps.returnKeyType === "go" && submitForm?.()}
          placeholderTextColor={colors.secondaryText}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </Field>
  );
}
