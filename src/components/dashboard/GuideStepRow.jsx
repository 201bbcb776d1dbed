import { styles } from "../../styles/components/dashboard/GuideStepRow.styles";
import { colors } from "../../styles/theme";
import Button from "../Button";
import CardRow from "../CardRow";
import RowContent from "../RowContent";
import StepMarker from "../StepMarker";

/** One step of the first-run guide. The current step has a button; the others are pressable. */
export default function GuideStepRow({ content, stepNumber, isDone, isCurrent, isLast, onPress }) {
  const onRowPress = isCurrent ? undefined : onPress;
  const marker = (
    <StepMarker
      stepNumber={stepNumber}
      isDone={isDone}
      isCurrent={isCurrent}
      doneLabel={`Done: ${content.title}`}
    />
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
