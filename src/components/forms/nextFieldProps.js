/** Returns the TextField props with which the return key moves to the field `name` of `form`. */
export function getNextFieldProps(form, name) {
  return {
    returnKeyType: "next",
    submitBehavior: "submit",
    onSubmitEditing: () => form.setFocus(name),
  };
}
