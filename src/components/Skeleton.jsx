import { View } from "react-native";
import { styles } from "../styles/components/Skeleton.styles";
import Card from "./Card";

/** `cardCount` placeholder cards for a first load. */
export default function Skeleton({ cardCount = 3 }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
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
