import { View } from "react-native";
import { styles } from "../styles/components/RowContent.styles";
import { typography } from "../styles/theme";
import AppText from "./AppText";
import { useBreakPoints } from "./hooks/useBreakPoints";
import Icon from "./Icon";
import { estimateMinWidth } from "./wordWrap";
import WrappingColumn from "./WrappingColumn";

const MIN_TEXT_WIDTH = 72;

/**
 * The usual content of a Card or CardRow: `leading`, `title` over `subtitle` and `children`, then
 * `trailing`. `hasChevron` marks a row that opens a screen. The parts wrap onto further lines
 * before a word of `title` breaks.
 */
export default function RowContent({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor,
  trailing,
  hasChevron = false,
  children,
}) {
  const fitText = useBreakPoints();
  const titleText = fitText(title, "row");
  const titleWidth =
    typeof titleText === "string" ? estimateMinWidth(titleText, typography.row.fontSize) : 0;
  const minWidth = Math.max(MIN_TEXT_WIDTH, titleWidth);

  return (
    <View style={styles.row}>
      <View style={styles.wrappingParts}>
        {leading}
        <WrappingColumn minWidth={minWidth} style={styles.wrappingParts}>
          <WrappingColumn minWidth={minWidth} style={styles.text}>
            <AppText variant="row" color={titleColor}>
              {titleText}
            </AppText>
            {subtitle ? (
              <AppText variant="secondary" color={subtitleColor}>
                {fitText(subtitle, "secondary")}
              </AppText>
            ) : null}
            {children}
          </WrappingColumn>
          {trailing}
        </WrappingColumn>
      </View>
      {hasChevron && <Icon name="chevron-right" />}
    </View>
  );
}
