import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { styles } from "../../styles/components/dashboard/StandardBars.styles";
import AppText from "../AppText";
import CardRow from "../CardRow";
import { formatBreakdown } from "../standards/progressText";
import StandardBar from "./StandardBar";

/** One card with a bar for each of a dashboard's `standards`. A row opens its standard. */
export default function StandardBars({ standards }) {
  const navigation = useNavigation();
  return (
    <View>
      {standards.map((progress, index) => (
        <CardRow
          key={progress.id}
          isFirst={index === 0}
          isLast={index === standards.length - 1}
          onPress={() => navigation.navigate("StandardDetail", { standardId: progress.id })}
          style={styles.row}
        >
          <StandardBar progress={progress} />
          <AppText variant="secondary">{formatBreakdown(progress)}</AppText>
        </CardRow>
      ))}
    </View>
  );
}
