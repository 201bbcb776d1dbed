import { View } from "react-native";
import { styles } from "../../styles/components/forms/OptionContent.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import Avatar from "../Avatar";
import { useBreakPoints } from "../hooks/useBreakPoints";

/** Draws a picker `option`; see PickerField. `isCompact` is the one-line form for a field. */
export default function OptionContent({ option, isCompact = false }) {
  const fitText = useBreakPoints();
  return (
    <View style={styles.option}>
      {option.avatarName ? <Avatar name={option.avatarName} size={isCompact ? 26 : 36} /> : null}
      <View style={styles.text}>
        <AppText numberOfLines={isCompact ? 1 : 3}>
          {option.code ? <AppText variant="label">{`${option.code}  `}</AppText> : null}
          {option.label}
        </AppText>
        {option.description && !isCompact ? (
          <AppText variant="secondary" color={colors.labelText}>
            {fitText(option.description, "secondary")}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
