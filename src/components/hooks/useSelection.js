import { useIsFocused } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { useBackButton } from "./useBackButton";

/**
 * The selection mode of a list, which Android's back button leaves. `selectedIds` is a Set, or null
 * outside the mode. `setSelected(ids, isSelected)` also enters the mode. Functions are stable.
 */
export function useSelection(isAllowed, isInitiallyActive = false) {
  const [storedIds, setStoredIds] = useState(isInitiallyActive ? new Set() : null);
  const selectedIds = isAllowed ? storedIds : null;
  const isActive = selectedIds !== null;

  const controls = useMemo(
    () => ({
      start: () => setStoredIds(new Set()),
      stop: () => setStoredIds(null),
      setSelected: (ids, isSelected) =>
        setStoredIds((previousIds) => {
          const nextIds = new Set(previousIds);
          ids.forEach((id) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
          return nextIds;
        }),
    }),
    [],
  );

  useBackButton(useIsFocused() && isActive, controls.stop);

  return useMemo(
    () => ({ ...controls, isAllowed, isActive, selectedIds }),
    [controls, isAllowed, isActive, selectedIds],
  );
}
