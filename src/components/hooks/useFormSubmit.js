import { useState } from "react";
import { Keyboard } from "react-native";
import { getErrorMessage } from "../../lib/errorMessages";
import { useAsyncAction } from "./useAsyncAction";

/**
 * Returns `{submitForm, isSubmitting, formError}` for a react-hook-form `form`. `submitForm` validates, then
 * awaits `onSubmit(values)`, once at a time. A rejection whose code is a key of `fieldByErrorCode`
 * shows under that field; any other becomes the `formError` message.
 */
export function useFormSubmit(form, onSubmit, fieldByErrorCode = {}) {
  const [formError, setFormError] = useState(null);

  function showError(error) {
    const message = getErrorMessage(error);
    const rejectedField = Object.keys(error.fields ?? {}).find((name) => name in form.getValues());
    const fieldName = fieldByErrorCode[error.code] ?? rejectedField;
    if (fieldName) form.setError(fieldName, { message }, { shouldFocus: true });
    else setFormError(message);
  }

  function submitValues(values) {
    // A form that replaces this one would not measure a keyboard that is already open.
    Keyboard.dismiss();
    return onSubmit(values);
  }

  const [runSubmission, isSubmitting] = useAsyncAction(
    () => {
      setFormError(null);
      return form.handleSubmit(submitValues)();
    },
    { onError: showError },
  );

  return { submitForm: () => runSubmission(), isSubmitting, formError };
}
