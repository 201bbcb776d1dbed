import { colors } from "../../styles/theme";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Chip from "../Chip";
import ChipRow from "../ChipRow";
import { useIsNarrowWindow } from "../hooks/useIsNarrowWindow";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/**
 * A row of UpcomingCard. `event` is `{title, subtitle, timeLabel, onPress}`. Without one the row
 * shows `emptyTitle` and, given `onPlan`, offers to plan one. The other props are CardRow's.
 */
export default function UpcomingRow({ icon, tone, event, emptyTitle, onPlan, ...rowProps }) {
  const isNarrow = useIsNarrowWindow();
  if (!event) {
    const planLink = (
      <AppText variant="row" color={colors.accentText}>
        Plan one
      </AppText>
    );
    return (
      <CardRow {...rowProps} onPress={onPlan}>
        <RowContent
          leading={<IconTile icon={icon} />}
          title={emptyTitle}
          titleColor={colors.secondaryText}
          trailing={onPlan && planLink}
        />
      </CardRow>
    );
  }
  const chip = <Chip label={event.timeLabel} />;
  return (
    <CardRow {...rowProps} onPress={event.onPress}>
      <RowContent
        leading={<IconTile icon={icon} tone={tone} />}
        title={event.title}
        subtitle={event.subtitle}
        trailing={!isNarrow && chip}
      >
        {isNarrow && <ChipRow>{chip}</ChipRow>}
      </RowContent>
    </CardRow>
  );
}
