import { use, useImperativeHandle, useRef } from "react";
import { View } from "react-native";
import { styles } from "../../styles/components/forms/Field.styles";
import AppText from "../AppText";
import ErrorText from "../ErrorText";
import { InputScrollContext } from "../InputScrollView";

/**
 * A `label` above a control, and under it the `error` message or else the `hint`. A control without
 * a TextInput passes its controller's `field.ref` as `ref`, so that a failed submit scrolls to it.
 */
export default function Field({ ref, label, hint, error, children }) {
  const viewRef = useRef(null);
  const scrollControls = use(InputScrollContext);
  useImperativeHandle(ref, () => ({
    focus: () => viewRef.current && scrollControls?.scrollToView(viewRef.current),
  }));

  return (
    <View ref={viewRef} style={styles.field}>
      <AppText variant="label">{label}</AppText>
      {children}
      <ErrorText message={error} />
      {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
    </View>
  );
}
