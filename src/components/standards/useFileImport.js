import { useEffect, useState } from "react";
import { useActions } from "../../store/hooks";
import { useAsyncAction } from "../hooks/useAsyncAction";

/**
 * The state of a file import: the picked `file`, then the server's `preview` of it or an `error`.
 * `chooseFile()` and `retry()` never reject. `changeChoices(choices)` does, and keeps the preview.
 */
export function useFileImport() {
  const { pickImportFile, previewImportFile, releaseImportFile } = useActions();
  const [state, setState] = useState({ file: null, preview: null, error: null });

  // The picker's copy is read again for each changed choice, and deleted once it is not shown.
  useEffect(() => {
    const file = state.file;
    return file ? () => releaseImportFile(file) : undefined;
  }, [state.file, releaseImportFile]);

  async function readFile(file) {
    setState({ file, preview: null, error: null });
    try {
      setState({ file, preview: await previewImportFile(file), error: null });
    } catch (error) {
      setState({ file, preview: null, error });
    }
  }

  const [chooseFile] = useAsyncAction(async () => {
    const file = await pickImportFile();
    if (file) await readFile(file);
  });

  async function changeChoices(choices) {
    const preview = await previewImportFile(state.file, choices);
    setState((current) => (current.file === state.file ? { ...current, preview } : current));
  }

  return {
    ...state,
    chooseFile: () => chooseFile(),
    retry: () => readFile(state.file),
    changeChoices,
  };
}
