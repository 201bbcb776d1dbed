import { View } from "react-native";
import { styles } from "../../styles/components/accounts/StepIntro.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import IconTile from "../IconTile";

/** The `icon`, `title` and `message` that open one step of an account flow. */
export default function StepIntro({ icon, title, message }) {
  return (
    <View style={styles.intro}>
      <IconTile icon={icon} tone="accent" size={48} />
      <View style={styles.text}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <AppText color={colors.secondaryText}>{message}</AppText>
      </View>
    </View>
  );
}
