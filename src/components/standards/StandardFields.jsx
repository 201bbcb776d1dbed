import TextField from "../forms/TextField";
import CodeTextField from "./CodeTextField";

/** The code, title and version of a standard, for a form's `control`. */
export default function StandardFields({ control }) {
  return (
    <>
      <CodeTextField control={control} hint="A short name, shown on the dashboard." />
      <TextField control={control} name="title" label="Title" />
      <TextField
        control={control}
        name="version"
        label="Version"
        hint="Optional. The edition or year that you follow."
      />
    </>
  );
}
