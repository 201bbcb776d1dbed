import { colors } from "../styles/theme";
import Icon from "./Icon";

const ICONS = { true: "checkbox-marked", false: "checkbox-blank-outline", mixed: "minus-box" };

/** `isChecked` is true, false or "mixed". */
export default function CheckboxIcon({ isChecked }) {
  return (
    <Icon name={ICONS[isChecked]} color={isChecked ? colors.accentText : colors.secondaryText} />
  );
}
