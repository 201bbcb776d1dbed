import { Pressable, View } from "react-native";
import { styles } from "../styles/components/ChoiceChip.styles";
import { colors, mixins } from "../styles/theme";
import AppText from "./AppText";

/** One selectable pill of a radio group. `maxFontScale`: see Button. */
export default function ChoiceChip({ label, isSelected, maxFontScale, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.target, pressed && mixins.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        <AppText
          maxFontSizeMultiplier={maxFontScale}
          variant="label"
          color={isSelected ? colors.onNavy : colors.labelText}
        >
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
