import { View, useWindowDimensions } from "react-native";
import { styles } from "../styles/components/RowContent.styles";
import { typography } from "../styles/theme";
import AppText from "./AppText";
import Icon from "./Icon";
import { addBreakPoints, estimateMinWidth } from "./wordWrap";

const MIN_TEXT_WIDTH = 72;
// The padding of the screen and the card, an avatar and an icon button.
const NON_TEXT_WIDTH = 174;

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
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = (width - NON_TEXT_WIDTH) / fontScale;
  const prepareText = (text, { fontSize }) =>
    typeof text === "string" ? addBreakPoints(text, { fontSize, maxWidth }) : text;
  const titleText = prepareText(title, typography.row);
  const titleWidth =
    typeof titleText === "string" ? estimateMinWidth(titleText, typography.row.fontSize) : 0;
  const flexBasis = Math.max(MIN_TEXT_WIDTH, titleWidth) * fontScale;

  return (
    <View style={styles.row}>
      <View style={styles.wrappingParts}>
        {leading}
        <View style={[styles.wrappingParts, { flexBasis }]}>
          <View style={[styles.text, { flexBasis }]}>
            <AppText variant="row" color={titleColor}>
              {titleText}
            </AppText>
            {subtitle ? (
              <AppText variant="secondary" color={subtitleColor}>
                {prepareText(subtitle, typography.secondary)}
              </AppText>
            ) : null}
            {children}
          </View>
          {trailing}
        </View>
      </View>
      {hasChevron && <Icon name="chevron-right" />}
    </View>
  );
}
