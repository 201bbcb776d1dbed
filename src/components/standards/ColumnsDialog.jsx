import { useWatch } from "react-hook-form";
import { importChoicesSchema } from "../../domain/validation";
import Button from "../Button";
import FormDialog from "../forms/FormDialog";
import PickerField from "../forms/PickerField";
import { useSchemaForm } from "../hooks/useSchemaForm";
import { getChapterOptions, getColumnOptions } from "./importChoices";

/** Changes the sheet or the columns of a file's `preview`, and awaits `onSubmit(choices)`. */
export default function ColumnsDialog({ preview, onSubmit, onChooseFile, onDismiss }) {
  const { sheetNames, sheetName, codeColumn, textColumn, chapterColumn } = preview;
  const form = useSchemaForm(importChoicesSchema, {
    sheetName: sheetName ?? undefined,
    codeColumn,
    textColumn,
    chapterColumn,
  });
  const { control } = form;
  const isOtherSheet = (useWatch({ control, name: "sheetName" }) ?? null) !== sheetName;
  const columnOptions = getColumnOptions(preview);
  const columnFields = [
    { name: "codeColumn", label: "Code", options: columnOptions },
    { name: "textColumn", label: "Text", options: columnOptions },
    { name: "chapterColumn", label: "Chapter", options: getChapterOptions(preview) },
  ];

  return (
    <FormDialog
      title="Where is the list?"
      form={form}
      submitLabel="Apply"
      shouldConfirmDiscard={false}
      onSubmit={(values) => onSubmit(isOtherSheet ? { sheetName: values.sheetName } : values)}
      onDismiss={onDismiss}
    >
      {sheetNames.length > 1 && (
        <PickerField
          control={control}
          name="sheetName"
          label="Sheet"
          hint={isOtherSheet ? "Tickmark finds this sheet's columns when you apply." : undefined}
          options={sheetNames.map((name) => ({ value: name, label: name }))}
          searchPlaceholder="Find a sheet"
        />
      )}
      {!isOtherSheet &&
        columnFields.map((field) => (
          <PickerField
            key={field.name}
            control={control}
            {...field}
            searchPlaceholder="Find a column"
            emptyMessage="This sheet is empty."
          />
        ))}
      <Button
        variant="link"
        icon="folder-open-outline"
        label="Choose another file"
        onPress={() => {
          onDismiss();
          onChooseFile();
        }}
      />
    </FormDialog>
  );
}
