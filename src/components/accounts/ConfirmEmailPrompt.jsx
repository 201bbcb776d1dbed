import { useNavigation } from "@react-navigation/native";
import Callout from "../Callout";

/** Asks the user to confirm their address, with the reason in `message`. */
export default function ConfirmEmailPrompt({ message }) {
  const navigation = useNavigation();
  return (
    <Callout
      tone="info"
      icon="email-check-outline"
      title="Confirm your email"
      message={message}
      action={{ label: "Enter code", onPress: () => navigation.navigate("ConfirmEmail") }}
    />
  );
}
