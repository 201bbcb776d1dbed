import { useEffect, useEffectEvent, useState } from "react";
import { diffValues } from "../../domain/records";
import { useActions } from "../../store/hooks";
import { useSchemaForm } from "./useSchemaForm";

/** Removes the invalid ids of an array field, and the whole change of any other id field. */
function removeInvalidIds(changes, isValidIdByField) {
  return Object.fromEntries(
    Object.entries(changes).flatMap(([field, value]) => {
      const isValidId = isValidIdByField[field] ?? (() => true);
      if (Array.isArray(value)) return [[field, value.filter(isValidId)]];
      return isValidId(value) ? [[field, value]] : [];
    }),
  );
}

/** Returns the part of `draft` that is valid and differs from `initialValues`, or null. */
function getRestorableDraft(draft, initialValues, isValidIdByField) {
  if (!draft) return null;
  const { changes } = diffValues(initialValues, removeInvalidIds(draft.changes, isValidIdByField));
  const baseEntries = Object.entries(draft.baseValues).filter(([field]) => field in changes);
  return baseEntries.length > 0 ? { changes, baseValues: Object.fromEntries(baseEntries) } : null;
}

/**
 * useSchemaForm for a FormScreen whose changed fields are kept on the device, unencrypted, and
 * restored when it next opens. Never use it for a password or a code.
 * - `draftName` identifies the form and its record within the organisation.
 * - `isValidIdByField` has a predicate for each field whose restored ids may have become invalid.
 *
 * Returns `form` and `draft` for FormScreen, and `originalValues` for an update action: what each
 * field held when the user began to change it.
 */
export function useDraftForm(schema, values, { draftName, isValidIdByField = {} }) {
  const { openDraft } = useActions();
  const [initialValues] = useState(values);
  const [storedDraft] = useState(() => openDraft(draftName));
  const [restoredDraft, setRestoredDraft] = useState(() =>
    getRestorableDraft(storedDraft.get(), initialValues, isValidIdByField),
  );
  const [isClosed, setIsClosed] = useState(false);
  const form = useSchemaForm(schema, { ...initialValues, ...restoredDraft?.changes });
  const originalValues = { ...initialValues, ...restoredDraft?.baseValues };

  const storeChanges = useEffectEvent(() => {
    if (!isClosed) storedDraft.set(diffValues(originalValues, form.getValues()));
  });
  useEffect(() => {
    // Also drops the part of the stored draft that was not restored.
    storeChanges();
    return form.subscribe({ formState: { values: true }, callback: () => storeChanges() });
  }, [form]);

  const draft = {
    isRestored: restoredDraft !== null,
    /** Deletes the draft and returns the form to its initial values. */
    discard() {
      form.reset(initialValues);
      setRestoredDraft(null);
      storedDraft.remove();
    },
    /** Deletes the draft and ignores later input, for a form that is about to be left. */
    close() {
      setIsClosed(true);
      storedDraft.remove();
    },
  };
  return { form, draft, originalValues };
}
