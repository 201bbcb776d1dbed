import { View } from "react-native";
import StackedBar from "./StackedBar";

/** The `progress` (0 to 1) of long work. `label` is its accessible name. */
export default function ProgressBar({ progress, label }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(progress * 100)}
    >
      <StackedBar segments={[{ tone: "accent", count: progress }]} total={1} />
    </View>
  );
}
