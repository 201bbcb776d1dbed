import TextField from "../forms/TextField";

/** A TextField for the user's own name, held in the field "displayName". */
export default function NameField(fieldProps) {
  return (
    <TextField
      name="displayName"
      label="Your name"
      hint="Colleagues see it on tasks and in their history."
      autoCapitalize="words"
      autoComplete="name"
      {...fieldProps}
    />
  );
}
