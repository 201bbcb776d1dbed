import { View } from "react-native";
import { styles } from "../styles/components/Callout.styles";
import { tones } from "../styles/theme";
import AppText from "./AppText";
import Button from "./Button";
import Card from "./Card";
import { useBreakPoints } from "./hooks/useBreakPoints";
import Icon from "./Icon";

/** A tinted note with an `icon`, an optional `title`, a `message` and an `action` of Button props. */
export default function Callout({
  tone = "warning",
  icon = "information-outline",
  title,
  message,
  action,
}) {
  const fitText = useBreakPoints();
  const color = tones[tone].text;
  return (
    <Card tone={tone} style={styles.card}>
      <View style={styles.row}>
        <Icon name={icon} size={20} color={color} />
        <View style={styles.text}>
          {title ? (
            <AppText variant="row" color={color}>
              {fitText(title, "row")}
            </AppText>
          ) : null}
          <AppText variant="secondary" color={color}>
            {message}
          </AppText>
        </View>
      </View>
      {action ? <Button variant="secondary" {...action} /> : null}
    </Card>
  );
}
