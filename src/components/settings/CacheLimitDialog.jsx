import { z } from "zod";
import { formatFileSize } from "../../lib/format";
import { useActions } from "../../store/hooks";
import { FILE_CACHE_LIMITS_BYTES } from "../../sync/preferences";
import AppText from "../AppText";
import ChoiceField from "../forms/ChoiceField";
import FormDialog from "../forms/FormDialog";
import { useSchemaForm } from "../hooks/useSchemaForm";

const SCHEMA = z.object({ limitBytes: z.number() });
const OPTIONS = FILE_CACHE_LIMITS_BYTES.map((value) => ({ value, label: formatFileSize(value) }));

/** Changes `limitBytes`, the maximum total size of the cached evidence files. */
export default function CacheLimitDialog({ limitBytes, onDismiss }) {
  const { setFileCacheLimit } = useActions();
  const form = useSchemaForm(SCHEMA, { limitBytes });
  return (
    <FormDialog
      title="Cache limit"
      form={form}
      submitLabel="Save"
      shouldConfirmDiscard={false}
      onSubmit={(values) => setFileCacheLimit(values.limitBytes)}
      onDismiss={onDismiss}
    >
      <AppText>
        Evidence that you open is kept for use offline. Past the limit, the oldest files are removed
        from this phone. Files waiting to upload are always kept.
      </AppText>
      <ChoiceField control={form.control} name="limitBytes" label="Keep up to" options={OPTIONS} />
    </FormDialog>
  );
}
