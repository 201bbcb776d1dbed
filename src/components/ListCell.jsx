import { View } from "react-native";

const STALE_INDEX_MESSAGE = "index out of bounds, not enough layouts";

/**
 * A FlashList `CellRendererComponent`. FlashList's `onLayout` throws when a cell's layout event
 * arrives after `data` has shrunk past that cell's index (Shopify/flash-list#2291). That cell is
 * about to unmount, so its event is dropped.
 */
export default function ListCell({ onLayout, ...viewProps }) {
  function handleLayout(event) {
    try {
      onLayout(event);
    } catch (error) {
      if (error.message !== STALE_INDEX_MESSAGE) throw error;
    }
  }
  return <View {...viewProps} onLayout={handleLayout} />;
}
