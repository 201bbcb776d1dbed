import { use, useEffect, useEffectEvent } from "react";
import { useWatch } from "react-hook-form";
import { codeSchema } from "../../domain/validation";
import { styles } from "../../styles/components/accounts/CodeField.styles";
import TextField, { FormSubmitContext } from "../forms/TextField";

/**
 * A TextField for the emailed 6-digit code, held in the field "code" of a form's `control`. With
 * `submitsWhenComplete` the sixth digit submits the form, since a numeric keypad may lack a return key.
 */
export default function CodeField({ control, submitsWhenComplete }) {
  const code = useWatch({ control, name: "code" });
  const submitForm = use(FormSubmitContext);
  const handleChange = useEffectEvent(() => {
    if (submitsWhenComplete && codeSchema.safeParse({ code }).success) submitForm?.();
  });
  useEffect(() => handleChange(), [code]);

  return (
    <TextField
      control={control}
      name="code"
      label="Code"
      hint="It works for 10 minutes."
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.input}
    />
  );
}
