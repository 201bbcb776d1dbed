import { View, useWindowDimensions } from "react-native";
import { styles } from "../../styles/components/standards/ChapterTitle.styles";
import AppText from "../AppText";
import Chip from "../Chip";

// Scaled by the system font size, so that a large title wraps under its code.
const MIN_TITLE_WIDTH = 100;

/** A chapter's code and title over a `subtitle`, followed by `children`. */
export default function ChapterTitle({ chapter, subtitle, style, children }) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.name}>
        {chapter.code ? <Chip label={chapter.code} tone="accent" /> : null}
        <View style={[styles.title, { flexBasis: MIN_TITLE_WIDTH * fontScale }]}>
          <AppText variant="row">{chapter.title}</AppText>
          {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
        </View>
      </View>
      {children}
    </View>
  );
}
