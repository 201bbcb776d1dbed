import TextField from "./TextField";

/** A TextField for the field "email", with the email keyboard and autofill. */
export default function EmailField(fieldProps) {
  return (
    <TextField
      name="email"
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...fieldProps}
    />
  );
}
