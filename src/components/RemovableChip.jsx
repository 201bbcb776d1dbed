import { Pressable, View } from "react-native";
import { styles } from "../styles/components/RemovableChip.styles";
import { colors, mixins } from "../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** An active filter, with an `icon` and a `label`. A press removes it. */
export default function RemovableChip({ icon, label, onRemove }) {
  return (
    <Pressable
      role="button"
      aria-label={`Remove filter: ${label}`}
      onPress={onRemove}
      style={({ pressed }) => [styles.target, pressed && mixins.pressed]}
    >
      <View style={styles.chip}>
        <Icon name={icon} size={16} color={colors.accentText} />
        <AppText variant="label" color={colors.accentText} numberOfLines={1} style={styles.label}>
          {label}
        </AppText>
        <Icon name="close" size={16} color={colors.accentText} />
      </View>
    </Pressable>
  );
}
