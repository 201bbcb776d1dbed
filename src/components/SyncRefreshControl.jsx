import { RefreshControl } from "react-native";
import { useActions } from "../store/hooks";
import { colors } from "../styles/theme";
import { useAsyncAction } from "./hooks/useAsyncAction";

/**
 * A RefreshControl that awaits `onRefresh`, which by default synchronises the session. On Android
 * the ScrollView passes it props.
 */
export default function SyncRefreshControl({ onRefresh, ...scrollViewProps }) {
  const { syncNow } = useActions();
  const [refreshContent, isRefreshing] = useAsyncAction(onRefresh ?? syncNow);
  return (
    <RefreshControl
      {...scrollViewProps}
      refreshing={isRefreshing}
      onRefresh={() => refreshContent()}
      colors={[colors.accent]}
      tintColor={colors.accent}
    />
  );
}
