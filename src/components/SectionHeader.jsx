import { View } from "react-native";
import { styles } from "../styles/components/SectionHeader.styles";
import AppText from "./AppText";
import Button from "./Button";
import WrappingColumn from "./WrappingColumn";

const MIN_TITLE_WIDTH = 110;

/**
 * A section's heading, with optional `detail` text and an `action` link: `{label, onPress}`.
 * `isCompact` is the small heading of a group within a list, in an optional `color`.
 */
export default function SectionHeader({ title, detail, action, isCompact = false, color, style }) {
  return (
    <View style={[styles.header, style]}>
      <WrappingColumn minWidth={MIN_TITLE_WIDTH}>
        <AppText role="heading" variant={isCompact ? "label" : "section"} color={color}>
          {title}
        </AppText>
      </WrappingColumn>
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      {action ? <Button variant="link" {...action} /> : null}
    </View>
  );
}
