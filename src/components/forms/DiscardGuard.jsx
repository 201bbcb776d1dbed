import { CommonActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import DiscardDialog from "./DiscardDialog";

/** Returns a navigation action that goes back without DiscardGuard's question. */
export function createDiscardAction() {
  return { ...CommonActions.goBack(), payload: { isDiscardConfirmed: true } };
}

/** While `isActive`, asks before the screen is left by its header, Android's back or a swipe. */
export default function DiscardGuard({ isActive }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data: { action } }) =>
    action.payload?.isDiscardConfirmed ? navigation.dispatch(action) : setBlockedAction(action),
  );

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
