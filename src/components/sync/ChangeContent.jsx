import { View } from "react-native";
import { formatCount } from "../../lib/format";
import { truncateText } from "../../lib/truncateText";
import { useActions } from "../../store/hooks";
import { styles } from "../../styles/components/sync/ChangeContent.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import Button from "../Button";
import { useAsyncAction } from "../hooks/useAsyncAction";
import ShareTextButton from "./ShareTextButton";

const MAX_PREVIEW_LINE_COUNT = 6;
const MAX_PREVIEW_LENGTH = 400;

function createPreview(lines) {
  const firstLines = lines.slice(0, MAX_PREVIEW_LINE_COUNT).join("\n");
  const suffix = lines.length > MAX_PREVIEW_LINE_COUNT ? "…" : "";
  const text = truncateText(firstLines + suffix, MAX_PREVIEW_LENGTH);
  return { text, isTruncated: text !== firstLines };
}

/** The text or file of an unsent `change`, with an action that exports it. */
export default function ChangeContent({ change: { details, evidence, orgId } }) {
  const { openEvidence } = useActions();
  const [openFile] = useAsyncAction(() => openEvidence(evidence, orgId));
  const { text, isTruncated } = createPreview(details);
  const fullText =
    details.length > MAX_PREVIEW_LINE_COUNT
      ? `all ${formatCount(details.length, "line")}`
      : "all of it";
  return (
    <View style={styles.content}>
      <AppText selectable>{text}</AppText>
      {isTruncated && (
        <AppText variant="secondary" color={colors.labelText}>
          {`Shortened here. Share to get ${fullText}.`}
        </AppText>
      )}
      {evidence ? (
        <Button
          variant="link"
          icon="open-in-new"
          label="Open the file"
          onPress={() => openFile()}
          style={styles.link}
        />
      ) : (
        <ShareTextButton lines={details} style={styles.link} />
      )}
    </View>
  );
}
