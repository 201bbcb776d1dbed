import { View } from "react-native";
import { styles } from "../../styles/components/tasks/TaskAttribute.styles";
import { tones } from "../../styles/theme";
import AppText from "../AppText";
import Icon from "../Icon";

/** One short `text` in a TaskRow's second line, after an optional `icon`. A `tone` makes it bold. */
export default function TaskAttribute({ text, icon, tone, accessibilityLabel }) {
  const color = tones[tone]?.text;
  return (
    <View style={styles.attribute}>
      {icon && <Icon name={icon} size={15} color={color} />}
      <AppText
        variant={tone ? "label" : "secondary"}
        color={color}
        aria-label={accessibilityLabel}
        numberOfLines={1}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}
