import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import DiscardDialog from "./DiscardDialog";

/** While `isActive`, asks before the screen is left by its header, Android's back or a swipe. */
export default function DiscardGuard({ isActive }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <DiscardDialog
      onDiscard={() => navigation.dispatch(blockedAction)}
      onDismiss={() => setBlockedAction(null)}
    />
  );
}
