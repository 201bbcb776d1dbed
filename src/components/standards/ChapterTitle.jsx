import { View, useWindowDimensions } from "react-native";
import { styles } from "../../styles/components/standards/ChapterTitle.styles";
import { typography } from "../../styles/theme";
import AppText from "../AppText";
import Chip from "../Chip";
import { estimateMinWidth } from "../wordWrap";

const MIN_TITLE_WIDTH = 100;

/** A chapter's code and title over a `subtitle`, followed by `children`. */
export default function ChapterTitle({ chapter, subtitle, style, children }) {
  const { fontScale } = useWindowDimensions();
  // The code and `children` move to lines of their own before a word of the title breaks.
  const wordWidth = estimateMinWidth(chapter.title, typography.row.fontSize);
  const flexBasis = Math.max(MIN_TITLE_WIDTH, wordWidth) * fontScale;
  return (
    <View style={[styles.row, style]}>
      <View style={[styles.name, { flexBasis }]}>
        {chapter.code ? <Chip label={chapter.code} tone="accent" /> : null}
        <View style={[styles.title, { flexBasis }]}>
          <AppText variant="row">{chapter.title}</AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
      </View>
      {children && <View style={styles.trailing}>{children}</View>}
    </View>
  );
}
