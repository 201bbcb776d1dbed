import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { styles } from "../styles/components/FilterChips.styles";
import { FIXED_AREA_MAX_FONT_SCALE } from "../styles/theme";
import ChoiceChip from "./ChoiceChip";

// The selected chip stops this far from the left edge, so that the chip before it stays visible.
const SELECTED_CHIP_INSET = 96;

/**
 * A horizontally scrolling single choice among `options`: `[{value, label, count?}]`. It belongs in
 * a parent with the screen's padding, and scrolls to the screen's edges.
 */
export default function FilterChips({ options, value, onChange, label = "Filter" }) {
  const scrollViewRef = useRef(null);
  const [offsetByValue, setOffsetByValue] = useState({});
  const selectedOffset = offsetByValue[value] ?? 0;

  // A link from another screen can select a chip that is out of view.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <View
          key={option.value}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsetByValue((offsets) => ({ ...offsets, [option.value]: layout.x }))
          }
        >
          <ChoiceChip
            label={
              option.count === undefined
                ? option.label
                : `${option.label} ${option.count.toLocaleString("en")}`
            }
            isSelected={option.value === value}
            maxFontScale={FIXED_AREA_MAX_FONT_SCALE}
            onPress={() => onChange(option.value)}
          />
        </View>
      ))}
    </ScrollView>
  );
}
