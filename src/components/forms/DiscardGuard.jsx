import { CommonActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import DiscardDialog from "./DiscardDialog";

/** Returns a navigation action that goes back without DiscardGuard's question. */
export function createDiscardAction() {
  return { ...CommonActions.goBack(), payload: { isDiscardConfirmed: true } };
}

/**
 * While `isActive`, asks before the screen is left by its header, Android's back or a swipe.
 * `onDiscard` is called when the user leaves all the same.
 */
export default function DiscardGuard({ isActive, onDiscard }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  function leaveScreen(action) {
    onDiscard?.();
    navigation.dispatch(action);
  }

  usePreventRemove(isActive, ({ data: { action } }) =>
    action.payload?.isDiscardConfirmed ? leaveScreen(action) : setBlockedAction(action),
  );

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => leaveScreen(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
