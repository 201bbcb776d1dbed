import { View } from "react-native";
import { styles } from "../styles/components/EmptyState.styles";
import { colors } from "../styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import IconTile from "./IconTile";

/** An `icon`, an optional `title`, one sentence in `message`, and an `action` of Button props. */
export default function EmptyState({ icon, tone = "accent", title, message, action }) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} size={64} style={styles.icon} />
      {title ? (
        <AppText role="heading" variant="section" style={styles.text}>
          {title}
        </AppText>
      ) : null}
      <AppText color={colors.secondaryText} style={styles.text}>
        {message}
      </AppText>
      {action ? <Button {...action} style={styles.action} /> : null}
    </View>
  );
}
