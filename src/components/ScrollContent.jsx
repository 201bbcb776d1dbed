import { ScrollView } from "react-native";
import { spacing } from "../styles/theme";
import { useContentPadding } from "./hooks/useContentPadding";
import SyncRefreshControl from "./SyncRefreshControl";

/**
 * A padded scrolling body with `gap` between its children. `isRefreshable` adds pull to refresh;
 * `hasFloatingButton` leaves room for one at the end. `ref` is the ScrollView's.
 */
export default function ScrollContent({
  isRefreshable = false,
  hasFloatingButton = false,
  gap = spacing.md,
  ref,
  children,
}) {
  const padding = useContentPadding(hasFloatingButton);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
      contentContainerStyle={[padding, { gap }]}
    >
      {children}
    </ScrollView>
  );
}
