import { Pressable } from "react-native";
import { styles } from "../../styles/components/audits/ChecklistLink.styles";
import { colors, mixins } from "../../styles/theme";
import AppText from "../AppText";
import Icon from "../Icon";

/** One line of a ChecklistRow that opens another screen. */
export default function ChecklistLink({ icon, text, color = colors.secondaryText, onPress }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.link, pressed && mixins.pressed]}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="label" color={color} numberOfLines={2} style={styles.text}>
        {text}
      </AppText>
      <Icon name="chevron-right" size={18} color={color} />
    </Pressable>
  );
}
