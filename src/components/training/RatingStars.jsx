import { View } from "react-native";
import { RATINGS } from "../../domain/training";
import { colors, mixins, tones } from "../../styles/theme";
import Icon from "../Icon";

/** A read-only `rating`. `isMuted` draws it in grey. */
export default function RatingStars({ rating, isMuted = false }) {
  const color = tones[isMuted ? "neutral" : "warning"].graphic;
  return (
    <View
      accessible
      role="img"
      aria-label={`${rating} of ${RATINGS.length} stars`}
      style={mixins.row}
    >
      {RATINGS.map((value) => (
        <Icon
          key={value}
          name={value <= rating ? "star" : "star-outline"}
          size={18}
          color={value <= rating ? color : colors.inputBorder}
        />
      ))}
    </View>
  );
}
