import { View } from "react-native";
import { styles } from "../../styles/components/training/SectionHeading.styles";
import { tones } from "../../styles/theme";
import AppText from "../AppText";
import Icon from "../Icon";

/** With `canReadAll` it shows the average of `feedback`, the result of selectSessionFeedback. */
export default function FeedbackHeading({ feedback, canReadAll }) {
  const { averageRating, ratingCount } = feedback;
  return (
    <View style={styles.heading}>
      <AppText role="heading" variant="section">
        {canReadAll ? "Feedback" : "Your feedback"}
      </AppText>
      {canReadAll && ratingCount > 0 && (
        <View style={styles.summary}>
          <Icon name="star" color={tones.warning.graphic} />
          <AppText variant="row">{averageRating.toFixed(1)}</AppText>
          <AppText variant="secondary">from {ratingCount.toLocaleString("en")}</AppText>
        </View>
      )}
    </View>
  );
}
