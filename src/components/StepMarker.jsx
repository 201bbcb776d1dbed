import { View } from "react-native";
import { styles } from "../styles/components/StepMarker.styles";
import { colors } from "../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** The `stepNumber` in a ring or, once done, a tick that screen readers call `doneLabel`. */
export default function StepMarker({ stepNumber, isDone, isCurrent, doneLabel }) {
  if (isDone) {
    return (
      <View accessible role="img" aria-label={doneLabel} style={[styles.marker, styles.done]}>
        <Icon name="check-bold" size={16} color={colors.onNavy} />
      </View>
    );
  }
  return (
    <View style={[styles.marker, isCurrent && styles.current]}>
      <AppText
        variant="label"
        color={isCurrent ? colors.accentText : undefined}
        allowFontScaling={false}
      >
        {stepNumber}
      </AppText>
    </View>
  );
}
