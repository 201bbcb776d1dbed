import { useCallback, useEffect, useState } from "react";
import { ignoreFailure } from "../../lib/async";
import { useActions } from "../../store/hooks";

/**
 * Downloads and then shares the archive of `scope`. Unmounting cancels the download and deletes the
 * file. Returns {progress?, archive?, error?, share, retry}.
 */
export function useArchiveDownload(scope) {
  const { downloadArchive, shareArchive, deleteArchive } = useActions();
  const [state, setState] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  const share = useCallback(
    (archive) => {
      setState({ archive });
      return shareArchive(archive).catch((error) => setState({ archive, error }));
    },
    [shareArchive],
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (progress) => setState({ progress });
    const download = downloadArchive(scope, { signal, onProgress });
    download.then(
      (archive) => signal.aborted || share(archive),
      (error) => signal.aborted || setState({ error }),
    );
    return () => {
      controller.abort();
      ignoreFailure(download.then(deleteArchive));
    };
  }, [downloadArchive, deleteArchive, share, scope, attemptCount]);

  function retry() {
    setState({});
    setAttemptCount(attemptCount + 1);
  }

  return { ...state, share: () => share(state.archive), retry };
}
