import { useNavigation } from "@react-navigation/native";
import AppText from "../AppText";
import Card from "../Card";
import ProgressRing from "../ProgressRing";
import RowContent from "../RowContent";
import WaitingMark from "../WaitingMark";
import { formatCompliance } from "./progressText";

/** One item of selectStandardProgress, with the standard's `version`. It opens the standard. */
export default function StandardCard({ progress, version }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate("StandardDetail", { standardId: progress.id })}>
      <RowContent
        leading={<ProgressRing percent={progress.percent} />}
        title={progress.code}
        subtitle={[progress.title, version].filter(Boolean).join(" · ")}
        trailing={<WaitingMark recordId={progress.id} />}
        hasChevron
      >
        <AppText variant="label">{formatCompliance(progress)}</AppText>
      </RowContent>
    </Card>
  );
}
