import { View } from "react-native";
import { colors } from "../../styles/theme";
import Chip from "../Chip";
import Icon from "../Icon";

const CHIP_BY_UPLOAD_STATE = {
  queued: { label: "Queued", tone: "warning" },
  uploading: { label: "Uploading", tone: "info" },
  failed: { label: "Failed", tone: "danger" },
};

/** An icon for an `uploadState` of "done", neutral so as not to imply acceptance; else a chip. */
export default function UploadStateMark({ uploadState }) {
  if (uploadState !== "done") return <Chip {...CHIP_BY_UPLOAD_STATE[uploadState]} />;
  return (
    <View accessible role="img" aria-label="Uploaded">
      <Icon name="cloud-check-outline" color={colors.secondaryText} />
    </View>
  );
}
