import TextField from "../forms/TextField";

/** The `code` of a standard, chapter or requirement. Takes TextField's props. */
export default function CodeTextField(fieldProps) {
  return (
    <TextField name="code" label="Code" autoCapitalize="none" autoCorrect={false} {...fieldProps} />
  );
}
