import { useRef } from "react";
import { Searchbar } from "react-native-paper";
import { styles } from "../styles/components/SearchField.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors } from "../styles/theme";

// Unless `right` is set, Paper exposes an empty field's transparent Clear button to screen readers.
const renderNothing = () => null;

/** A controlled search box. `placeholder` is also its accessible name. */
export default function SearchField({ value, onChange, placeholder }) {
  const inputRef = useRef(null);
  return (
    <Searchbar
      ref={inputRef}
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      placeholderTextColor={colors.secondaryText}
      aria-label={placeholder}
      searchAccessibilityLabel="Start a search"
      onIconPress={() => inputRef.current.focus()}
      clearAccessibilityLabel="Clear search"
      right={value ? undefined : renderNothing}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}
