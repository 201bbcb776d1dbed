import { View } from "react-native";
import { styles } from "../../styles/components/forms/Field.styles";
import AppText from "../AppText";
import ErrorText from "../ErrorText";

/** A `label` above a control, and under it the `error` message or else the `hint`. */
export default function Field({ label, hint, error, children }) {
  return (
    <View style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      <ErrorText message={error} />
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}
