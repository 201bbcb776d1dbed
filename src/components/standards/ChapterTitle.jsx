import { View } from "react-native";
import { styles } from "../../styles/components/standards/ChapterTitle.styles";
import { typography } from "../../styles/theme";
import AppText from "../AppText";
import Chip from "../Chip";
import { estimateMinWidth } from "../wordWrap";
import WrappingColumn from "../WrappingColumn";

const MIN_TITLE_WIDTH = 100;

/** A chapter's code and title over a `subtitle`, followed by `children`. */
export default function ChapterTitle({ chapter, subtitle, style, children }) {
  // The code and `children` move to lines of their own before a word of the title breaks.
  const wordWidth = estimateMinWidth(chapter.title, typography.row.fontSize);
  const minWidth = Math.max(MIN_TITLE_WIDTH, wordWidth);
  return (
    <View style={[styles.row, style]}>
      <WrappingColumn minWidth={minWidth} style={styles.name}>
        {chapter.code ? <Chip label={chapter.code} tone="accent" /> : null}
        <WrappingColumn minWidth={minWidth}>
          <AppText variant="row">{chapter.title}</AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </WrappingColumn>
      </WrappingColumn>
      {children && <View style={styles.trailing}>{children}</View>}
    </View>
  );
}
