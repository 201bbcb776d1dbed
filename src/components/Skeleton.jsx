import { View } from "react-native";
import { styles } from "../styles/components/Skeleton.styles";
import Card from "./Card";

const CARD_COUNT = 3;

/** Placeholder cards for a first load. */
export default function Skeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={styles.longLine} />
            <View style={styles.shortLine} />
          </View>
        </Card>
      ))}
    </View>
  );
}
