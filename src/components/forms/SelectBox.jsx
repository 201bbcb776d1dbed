import { Pressable, View } from "react-native";
import { styles } from "../../styles/components/forms/SelectBox.styles";
import { colors } from "../../styles/theme";
import AppText from "../AppText";
import Icon from "../Icon";
import Field from "./Field";

/**
 * A Field that looks like an input and opens a dialog. It shows `children`, or `placeholder` when
 * `valueText`, the value as read by screen readers, is empty. `ref`: see Field.
 */
export default function SelectBox({
  ref,
  label,
  hint,
  error,
  valueText,
  placeholder,
  icon,
  isDisabled = false,
  onPress,
  children,
}) {
  return (
    <Field ref={ref} label={label} hint={hint} error={error}>
      <Pressable
        role="button"
        aria-label={`${label}: ${valueText || placeholder}`}
        disabled={isDisabled}
        onPress={onPress}
        style={({ pressed }) => [
          styles.box,
          error && styles.invalid,
          (pressed || isDisabled) && styles.shaded,
        ]}
      >
        <View style={styles.value}>
          {valueText ? children : <AppText color={colors.secondaryText}>{placeholder}</AppText>}
        </View>
        <Icon name={isDisabled ? "lock-outline" : icon} />
      </Pressable>
    </Field>
  );
}
