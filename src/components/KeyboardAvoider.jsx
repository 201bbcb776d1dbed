import { KeyboardAvoidingView, View } from "react-native";
import { styles } from "../styles/components/KeyboardAvoider.styles";
import { useBottomInset } from "./hooks/useBottomInset";

/** Fills its parent and shrinks for the keyboard, which edge-to-edge Android does not do itself. */
export default function KeyboardAvoider({ children }) {
  // The keyboard covers the home indicator, so the content's bottom inset may go behind it.
  const bottomInset = useBottomInset();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.fill}
    >
      <View style={styles.fill}>{children}</View>
    </KeyboardAvoidingView>
  );
}
