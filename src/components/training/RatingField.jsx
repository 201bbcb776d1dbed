import { useController } from "react-hook-form";
import { Pressable, View } from "react-native";
import { RATINGS } from "../../domain/training";
import { formatCount } from "../../lib/format";
import { styles } from "../../styles/components/training/RatingField.styles";
import { colors, mixins, tones } from "../../styles/theme";
import Field from "../forms/Field";
import Icon from "../Icon";

const RATING_LABELS = { 1: "Poor", 2: "Fair", 3: "Good", 4: "Very good", 5: "Excellent" };

/** Stars for the field `name` of a form's `control`, which holds a rating or null. */
export default function RatingField({ control, name, label }) {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      label={label}
      hint={RATING_LABELS[value] ?? "Tap a star."}
      error={fieldState.error?.message}
    >
      <View role="radiogroup" aria-label={label} style={styles.stars}>
        {RATINGS.map((rating) => (
          <Pressable
            key={rating}
            role="radio"
            aria-label={formatCount(rating, "star")}
            aria-checked={rating === value}
            onPress={() => onChange(rating)}
            style={({ pressed }) => [styles.star, pressed && mixins.pressed]}
          >
            <Icon
              name={rating <= value ? "star" : "star-outline"}
              size={38}
              color={rating <= value ? tones.warning.graphic : colors.secondaryText}
            />
          </Pressable>
        ))}
      </View>
    </Field>
  );
}
