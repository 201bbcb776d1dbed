import { View } from "react-native";
import { styles } from "../../styles/components/standards/ChapterTitle.styles";
import AppText from "../AppText";
import Chip from "../Chip";

/** A chapter's code and title over a `subtitle`, followed by `children`. */
export default function ChapterTitle({ chapter, subtitle, children }) {
  return (
    <View style={styles.row}>
      {chapter.code ? (
        <View style={styles.code}>
          <Chip label={chapter.code} tone="accent" />
        </View>
      ) : null}
      <View style={styles.title}>
        <AppText variant="row">{chapter.title}</AppText>
        {subtitle ? <AppText variant="secondary">{subtitle}</AppText> : null}
      </View>
      {children}
    </View>
  );
}
