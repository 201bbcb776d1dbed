import { useSessionState } from "../../store/hooks";
import ProgressBar from "../ProgressBar";

/** The progress of the one upload in flight. Separate, so that only it renders on each update. */
export default function UploadProgress({ fileName }) {
  const progress = useSessionState((state) => state.uploadProgress);
  return <ProgressBar progress={progress} label={`Uploading ${fileName}`} />;
}
