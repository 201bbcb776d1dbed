import { View } from "react-native";
import { getEffectiveness } from "../../domain/training";
import { formatSignedNumber } from "../../lib/format";
import { styles } from "../../styles/components/training/EffectivenessCard.styles";
import { tones } from "../../styles/theme";
import AppText from "../AppText";
import Button from "../Button";
import Card from "../Card";
import ScoreBar from "./ScoreBar";
import { getEffectivenessTone } from "./sessionText";

/** The test results of `session`. Without `onEdit` it is read-only. */
export default function EffectivenessCard({ session, onEdit }) {
  const { preTestPct, postTestPct, effectivenessNote } = session;
  const effectiveness = getEffectiveness(session);
  const hasScore = preTestPct !== null || postTestPct !== null;
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText role="heading" variant="section" style={styles.title}>
          Effectiveness
        </AppText>
        {effectiveness !== null && (
          <AppText variant="display" color={tones[getEffectivenessTone(effectiveness)].text}>
            {formatSignedNumber(effectiveness)}
          </AppText>
        )}
      </View>
      {hasScore && (
        <>
          <ScoreBar label="Pre-test" percent={preTestPct} tone="neutral" />
          <ScoreBar label="Post-test" percent={postTestPct} tone="accent" />
        </>
      )}
      {effectiveness === null && (
        <AppText variant="secondary">Shown once both test scores are in.</AppText>
      )}
      {effectivenessNote ? <AppText variant="secondary">{effectivenessNote}</AppText> : null}
      {onEdit && (
        <Button
          variant="link"
          label={hasScore || effectivenessNote ? "Edit results" : "Add results"}
          style={styles.action}
          onPress={onEdit}
        />
      )}
    </Card>
  );
}
