import { View } from "react-native";
import { styles } from "../../styles/components/dashboard/GuideStepRow.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import Button from "../Button";
import CardRow from "../CardRow";
import Icon from "../Icon";
import RowContent from "../RowContent";

/** One step of the first-run guide. A later step with `onPress` can be taken out of order. */
export default function GuideStepRow({ content, stepNumber, isDone, isCurrent, isLast, onPress }) {
  const onRowPress = isDone || isCurrent ? undefined : onPress;
  const marker = isDone ? (
    <View
      accessible
      role="img"
      aria-label={`Done: ${content.title}`}
      style={[styles.marker, styles.doneMarker]}
    >
      <Icon name="check-bold" size={16} color={colors.onNavy} />
    </View>
  ) : (
    <View style={[styles.marker, isCurrent && styles.currentMarker]}>
      <AppText
        variant="label"
        color={isCurrent ? colors.accentText : undefined}
        allowFontScaling={false}
      >
        {stepNumber}
      </AppText>
    </View>
  );
  return (
    <CardRow isFirst={stepNumber === 1} isLast={isLast} onPress={onRowPress}>
      <RowContent
        leading={marker}
        title={content.title}
        titleColor={isDone ? colors.secondaryText : undefined}
        subtitle={isDone ? undefined : content.subtitle}
        hasChevron={onRowPress !== undefined}
      />
      {isCurrent && <Button label={content.actionLabel} onPress={onPress} style={styles.button} />}
    </CardRow>
  );
}
