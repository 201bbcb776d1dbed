import { getNextFieldProps } from "../forms/nextFieldProps";
import TextField from "../forms/TextField";
import CodeTextField from "./CodeTextField";

/** The code, title and version of a standard, for `form`. */
export default function StandardFields({ form }) {
  const { control } = form;
  return (
    <>
      <CodeTextField
        control={control}
        hint="A short name, shown on the dashboard."
        {...getNextFieldProps(form, "title")}
      />
      <TextField
        control={control}
        name="title"
        label="Title"
        {...getNextFieldProps(form, "version")}
      />
      <TextField
        control={control}
        name="version"
        label="Version"
        hint="Optional. The edition or year that you follow."
        returnKeyType="go"
      />
    </>
  );
}
