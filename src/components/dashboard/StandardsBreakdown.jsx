import { useNavigation } from "@react-navigation/native";
import AppText from "../AppText";
import Card from "../Card";
import ScrollContent from "../ScrollContent";
import NoStandardsState from "../standards/NoStandardsState";
import { formatCompliance } from "../standards/progressText";
import FirstPullCard from "./FirstPullCard";
import StandardBar from "./StandardBar";
import StatusLegend from "./StatusLegend";

/** A card for each of a dashboard's `standards`, with its count for every status. */
export default function StandardsBreakdown({ standards }) {
  const navigation = useNavigation();
  return (
    <ScrollContent isRefreshable>
      <FirstPullCard />
      {standards.length === 0 && <NoStandardsState />}
      {standards.map((progress) => (
        <Card
          key={progress.id}
          onPress={() => navigation.navigate("StandardDetail", { standardId: progress.id })}
        >
          <StandardBar progress={progress} />
          <AppText variant="label">{formatCompliance(progress)}</AppText>
          {progress.applicableCount > 0 && <StatusLegend progress={progress} />}
        </Card>
      ))}
    </ScrollContent>
  );
}
