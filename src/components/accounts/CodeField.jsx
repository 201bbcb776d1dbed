import { styles } from "../../styles/components/accounts/CodeField.styles";
import TextField from "../forms/TextField";

/** A TextField for the emailed 6-digit code, held in the field "code". */
export default function CodeField(fieldProps) {
  return (
    <TextField
      name="code"
      label="Code"
      hint="It works for 10 minutes."
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      style={styles.input}
      {...fieldProps}
    />
  );
}
