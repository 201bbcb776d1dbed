import { useWindowDimensions } from "react-native";
import { typography } from "../../styles/theme";
import { addBreakPoints } from "../wordWrap";

// The padding of the screen and the card, an avatar and an icon button.
const NON_TEXT_WIDTH = 174;

/**
 * Returns `fitText(text, variant)`, which applies addBreakPoints for the text column of a row in
 * the current window and font scale. A `text` that is not a string is returned unchanged.
 */
export function useBreakPoints() {
  const { width, fontScale } = useWindowDimensions();
  const maxWidth = (width - NON_TEXT_WIDTH) / fontScale;
  return (text, variant) =>
    typeof text === "string"
      ? addBreakPoints(text, { fontSize: typography[variant].fontSize, maxWidth })
      : text;
}
