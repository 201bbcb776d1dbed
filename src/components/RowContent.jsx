import { View } from "react-native";
import { styles } from "../styles/components/RowContent.styles";
import AppText from "./AppText";
import Icon from "./Icon";

/**
 * The usual content of a Card or CardRow: `leading`, `title` over `subtitle` and `children`, then
 * `trailing`. `hasChevron` marks a row that opens a screen.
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
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.text}>
        <AppText variant="row" color={titleColor}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color={subtitleColor}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </View>
  );
}
