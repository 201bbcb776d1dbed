/** Returns a standard as an option of a PickerField. */
export function createStandardOption({ id, code, title }) {
  return { value: id, code, label: title };
}
