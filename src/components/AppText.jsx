import { Text } from "react-native";
import { typography } from "../styles/theme";

/** Text in a `variant` of the theme's typography, with an optional `color`. Takes Text's props. */
export default function AppText({ variant = "body", color, style, ...textProps }) {
  return <Text style={[typography[variant], color && { color }, style]} {...textProps} />;
}
