import AppText from "./AppText";
import Card from "./Card";
import ProgressBar from "./ProgressBar";

/** The `progress` (0 to 1) of an organisation's first pull. Renders nothing while it is null. */
export default function PullProgressCard({ progress }) {
  if (progress === null) return null;
  return (
    <Card>
      <AppText variant="row">Saving this organisation for offline use</AppText>
      <ProgressBar progress={progress} label="Download progress" />
    </Card>
  );
}
