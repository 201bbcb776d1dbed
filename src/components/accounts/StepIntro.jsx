import { View } from "react-native";
import { styles } from "../../styles/components/accounts/StepIntro.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import IconTile from "../IconTile";
import EmailText from "./EmailText";

/** The `icon`, `title` and `message` of one step of an account flow. `email` ends the message. */
export default function StepIntro({ icon, title, message, email }) {
  return (
    <View style={styles.intro}>
      <View style={styles.heading}>
        <IconTile icon={icon} tone="accent" />
        <AppText role="heading" variant="section" style={styles.title}>
          {title}
        </AppText>
      </View>
      <View accessible>
        <AppText color={colors.secondaryText}>{message}</AppText>
        {email && <EmailText email={email} />}
      </View>
    </View>
  );
}
