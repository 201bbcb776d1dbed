/** Returns a standard as an option of a PickerField. */
export function createStandardOption({ id, code, title, version }) {
  return { value: id, code, label: title, description: version || undefined };
}
