import { spacing } from "../styles/theme";
import { useContentPadding } from "./hooks/useContentPadding";
import InputScrollView from "./InputScrollView";
import SyncRefreshControl from "./SyncRefreshControl";

/**
 * A padded scrolling body with `gap` between its children. `isRefreshable` adds pull to refresh;
 * `hasFloatingButton` leaves room for one at the end.
 */
export default function ScrollContent({
  isRefreshable = false,
  hasFloatingButton = false,
  gap = spacing.md,
  children,
}) {
  const padding = useContentPadding(hasFloatingButton);
  return (
    <InputScrollView
      refreshControl={isRefreshable ? <SyncRefreshControl /> : undefined}
      contentContainerStyle={[padding, { gap }]}
    >
      {children}
    </InputScrollView>
  );
}
