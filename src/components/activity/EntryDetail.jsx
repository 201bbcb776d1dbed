import { View } from "react-native";
import { colors } from "../../styles/theme";
import AppText from "../AppText";

const MAX_INLINE_LENGTH = 36;

/** One item of listEntryDetails: on one line if it is short. A conflict shows the overwritten value. */
export default function EntryDetail({ detail: { label, oldText, newText }, isConflict }) {
  const hasBothTexts = oldText !== null && newText !== null;
  const isStacked =
    hasBothTexts && (isConflict || `${label}${oldText}${newText}`.length > MAX_INLINE_LENGTH);
  const isInlineChange = hasBothTexts && !isStacked;
  return (
    <View>
      <AppText
        selectable
        variant="secondary"
        color={colors.text}
        aria-label={isInlineChange ? `${label}: from ${oldText} to ${newText}` : undefined}
      >
        <AppText variant="label">{`${label}: `}</AppText>
        {isInlineChange && <AppText variant="secondary">{`${oldText} → `}</AppText>}
        {newText ?? oldText}
      </AppText>
      {isStacked && (
        <AppText selectable variant="secondary" color={isConflict ? colors.accentText : undefined}>
          {`${isConflict ? "Overwritten" : "Was"}: ${oldText}`}
        </AppText>
      )}
    </View>
  );
}
