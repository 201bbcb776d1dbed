import { Searchbar } from "react-native-paper";
import { styles } from "../styles/components/SearchField.styles";

/** A controlled search box. `placeholder` is also its accessible name. */
export default function SearchField({ value, onChange, placeholder }) {
  return (
    <Searchbar
      value={value}
      onChangeText={onChange}
      placeholder={placeholder}
      aria-label={placeholder}
      clearAccessibilityLabel="Clear search"
      autoCapitalize="none"
      autoCorrect={false}
      style={styles.field}
      inputStyle={styles.input}
    />
  );
}
