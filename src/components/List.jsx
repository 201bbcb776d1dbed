import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { useContentPadding } from "./hooks/useContentPadding";
import ListCell from "./ListCell";
import SyncRefreshControl from "./SyncRefreshControl";

// FlashList anchors the first visible row by default, which hides rows inserted above it.
const NO_SCROLL_ANCHORING = { disabled: true };

/**
 * A padded FlashList with pull to refresh, keyed by `item.id` and recycled by `item.type`.
 * `hasFloatingButton` leaves room for one at the end. A new `scrollResetKey` returns to the top.
 * Takes FlashList's props.
 */
export default function List({ hasFloatingButton = false, scrollResetKey, ...listProps }) {
  const padding = useContentPadding(hasFloatingButton);
  const listRef = useRef(null);
  useEffect(() => {
    if (scrollResetKey) listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      CellRendererComponent={ListCell}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={padding}
      {...listProps}
    />
  );
}
