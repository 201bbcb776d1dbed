import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { colors } from "../styles/theme";

/** A decorative Material Community icon, hidden from screen readers. */
export default function Icon({ name, size = 22, color = colors.secondaryText }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />;
}
