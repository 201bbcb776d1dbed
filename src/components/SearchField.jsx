import { Searchbar } from "react-native-paper";
import { styles } from "../styles/components/SearchField.styles";
import { colors } from "../styles/theme";

// The largest text that fits the field's fixed height.
const MAX_FONT_SCALE = 2;

/** A controlled search box. `placeholder` is also its accessible name. */
export default function SearchField({ value, onChange, placeholder }) {
  return (
    <Searchbar
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      placeholderTextColor={colors.secondaryText}
      aria-label={placeholder}
      clearAccessibilityLabel="Clear search"
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}
