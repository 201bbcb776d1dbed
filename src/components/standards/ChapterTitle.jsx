import { View } from "react-native";
import { styles } from "../../styles/components/standards/ChapterTitle.styles";
import AppText from "../AppText";
import Chip from "../Chip";

/** A chapter's code and title, followed by `children`. */
export default function ChapterTitle({ chapter, children }) {
  return (
    <View style={styles.row}>
      {chapter.code ? (
        <View style={styles.code}>
          <Chip label={chapter.code} tone="accent" />
        </View>
      ) : null}
      <AppText variant="row" style={styles.title}>
        {chapter.title}
      </AppText>
      {children}
    </View>
  );
}
