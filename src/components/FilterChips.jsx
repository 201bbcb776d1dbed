import { ScrollView } from "react-native";
import { styles } from "../styles/components/FilterChips.styles";
import ChoiceChip from "./ChoiceChip";

/**
 * A horizontally scrolling single choice among `options`: `[{value, label, count?}]`. It belongs in
 * a parent with the screen's padding, and scrolls to the screen's edges.
 */
export default function FilterChips({ options, value, onChange, label = "Filter" }) {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <ChoiceChip
          key={option.value}
          label={option.count === undefined ? option.label : `${option.label} ${option.count}`}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}
