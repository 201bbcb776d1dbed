import { colors } from "../../styles/theme";
import CardRow from "../CardRow";
import IconTile from "../IconTile";
import RowContent from "../RowContent";

/** A pressable row of a Settings card. The other props are CardRow's. */
export default function SettingsRow({
  icon,
  title,
  subtitle,
  isDestructive = false,
  hasChevron,
  ...rowProps
}) {
  return (
    <CardRow {...rowProps}>
      <RowContent
        leading={<IconTile icon={icon} tone={isDestructive ? "danger" : "neutral"} />}
        title={title}
        titleColor={isDestructive ? colors.dangerText : undefined}
        subtitle={subtitle}
        hasChevron={hasChevron}
      />
    </CardRow>
  );
}
