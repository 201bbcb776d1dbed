import { View } from "react-native";
import { tones } from "../../styles/theme";
import Chip from "../Chip";
import Icon from "../Icon";

const CHIP_BY_UPLOAD_STATE = {
  queued: { label: "Queued", tone: "warning" },
  uploading: { label: "Uploading", tone: "info" },
  failed: { label: "Failed", tone: "danger" },
};

/** A tick for an `uploadState` of "done", and a chip for the others. */
export default function UploadStateMark({ uploadState }) {
  if (uploadState !== "done") return <Chip {...CHIP_BY_UPLOAD_STATE[uploadState]} />;
  return (
    <View accessible role="img" aria-label="Uploaded">
      <Icon name="check-circle" color={tones.success.graphic} />
    </View>
  );
}
