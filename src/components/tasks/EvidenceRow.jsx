import { useNavigation } from "@react-navigation/native";
import { ActivityIndicator, Pressable, View } from "react-native";
import { getDelayMessage, getErrorMessage } from "../../lib/errorMessages";
import { formatDate, formatFileSize } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectToday } from "../../store/selectors/records";
import { selectIsOnline } from "../../store/selectors/sync";
import { styles } from "../../styles/components/tasks/EvidenceRow.styles";
import { colors, mixins } from "../../styles/theme";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import CardRow from "../CardRow";
import ChipRow from "../ChipRow";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useIsNarrowWindow } from "../hooks/useIsNarrowWindow";
import IconButton from "../IconButton";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import EvidenceThumbnail from "./EvidenceThumbnail";
import { getFileAppearance, isDisplayableImage } from "./fileAppearance";
import UploadProgress from "./UploadProgress";
import UploadStateMark from "./UploadStateMark";

// A thumbnail downloads the whole file, so a larger image keeps its icon to limit data usage.
const MAX_THUMBNAIL_BYTES = 8 * 1024 * 1024;
// On a narrower screen, relative to the font scale, a state chip goes under the file name.
const MIN_WIDTH_FOR_TRAILING_CHIP = 375;

function getSubtitle({ uploadState, errorCode, sizeBytes, uploadedAt }, isOnline, today) {
  if (uploadState === "failed") return getErrorMessage({ code: errorCode });
  if (uploadState === "queued") {
    if (!isOnline) return "Uploads when you're back online";
    return getDelayMessage(errorCode) ?? "Waiting to upload";
  }
  return `${formatFileSize(sizeBytes)} · ${formatDate(uploadedAt, today)}`;
}

/**
 * A CardRow that opens `evidence`, an item of selectTaskEvidence; `isFirst` and `isLast` are its
 * position in the card. With `onRemove(evidence)` it offers removal.
 */
export default function EvidenceRow({ evidence, isFirst, isLast, onRemove }) {
  const navigation = useNavigation();
  const { openEvidence, retryMutation } = useActions();
  const isOnline = useSessionState(selectIsOnline);
  const today = useSessionState(selectToday);
  const [openInSystemViewer, isOpening] = useAsyncAction(openEvidence);
  const isNarrow = useIsNarrowWindow(MIN_WIDTH_FOR_TRAILING_CHIP);
  const { id, taskId, fileName, mimeType, uploadState } = evidence;
  const isImage = isDisplayableImage(mimeType);
  const isFailed = uploadState === "failed";

  function openFile() {
    if (isImage) navigation.navigate("EvidenceViewer", { taskId, evidenceId: id });
    else openInSystemViewer(evidence);
  }

  const icon = <IconTile {...getFileAppearance(mimeType)} />;
  const hasThumbnail = isImage && evidence.sizeBytes <= MAX_THUMBNAIL_BYTES;
  const mark = isOpening ? (
    <ActivityIndicator color={colors.accent} />
  ) : (
    <UploadStateMark uploadState={uploadState} />
  );
  const isMarkTrailing = uploadState === "done" || !isNarrow;
  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={styles.content}>
      <View style={mixins.row}>
        <Pressable
          role="button"
          aria-busy={isOpening}
          onPress={openFile}
          style={({ pressed }) => [styles.file, pressed && mixins.pressed]}
        >
          <RowContent
            leading={
              hasThumbnail ? (
                <EvidenceThumbnail evidence={evidence}>{icon}</EvidenceThumbnail>
              ) : (
                icon
              )
            }
            title={fileName}
            subtitle={getSubtitle(evidence, isOnline, today)}
            subtitleColor={isFailed ? colors.dangerText : undefined}
            trailing={isMarkTrailing && mark}
          >
            {!isMarkTrailing && <ChipRow>{mark}</ChipRow>}
          </RowContent>
        </Pressable>
        {onRemove && !isFailed && (
          <View style={styles.remove}>
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${fileName}`}
              color={colors.secondaryText}
              onPress={() => onRemove(evidence)}
            />
          </View>
        )}
      </View>
      {uploadState === "uploading" && <UploadProgress fileName={fileName} />}
      {isFailed && (
        <ButtonRow>
          {onRemove && (
            <Button
              variant="secondary"
              label="Remove"
              accessibilityLabel={`Remove ${fileName}`}
              onPress={() => onRemove(evidence)}
            />
          )}
          <Button
            label="Retry"
            icon="refresh"
            accessibilityLabel={`Retry ${fileName}`}
            onPress={() => retryMutation(evidence.mutationId)}
          />
        </ButtonRow>
      )}
    </CardRow>
  );
}
