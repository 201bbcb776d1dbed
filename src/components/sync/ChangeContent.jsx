import { View } from "react-native";
import { formatCount } from "../../lib/format";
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
  const characters = Array.from(lines.slice(0, MAX_PREVIEW_LINE_COUNT).join("\n"));
  const text = characters.slice(0, MAX_PREVIEW_LENGTH).join("");
  const isShortened =
    lines.length > MAX_PREVIEW_LINE_COUNT || characters.length > MAX_PREVIEW_LENGTH;
  return { text: isShortened ? `${text}…` : text, isShortened };
}

/** The text or file of an unsent `change`, with a way to take it out of the app. */
export default function ChangeContent({ change: { details, evidence, orgId } }) {
  const { openEvidence } = useActions();
  const [openFile] = useAsyncAction(() => openEvidence(evidence, orgId));
  const { text, isShortened } = createPreview(details);
  const fullText =
    details.length > MAX_PREVIEW_LINE_COUNT
      ? `all ${formatCount(details.length, "line")}`
      : "all of it";
  return (
    <View style={styles.content}>
      <AppText selectable>{text}</AppText>
      {isShortened && (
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
