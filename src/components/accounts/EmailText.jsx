import { useWindowDimensions } from "react-native";
import { spacing, typography } from "../../styles/theme";
import AppText from "../AppText";
import { addBreakPoints } from "../wordWrap";

// The padding of the screen and of a card or dialog.
const HORIZONTAL_PADDING = 4 * spacing.lg;

/** An `email` address on a line of its own, which wraps at its punctuation if it must. */
export default function EmailText({ email }) {
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = (width - HORIZONTAL_PADDING) / fontScale;
  return (
    <AppText variant="row">
      {addBreakPoints(email, { fontSize: typography.row.fontSize, maxWidth })}
    </AppText>
  );
}
