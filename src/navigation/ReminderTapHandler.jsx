import { useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useOpenAssignment } from "../components/assignments/useOpenAssignment";
import { useToasts } from "../components/hooks/useToasts";
import { useServices, useSessionState } from "../store/hooks";

/** Opens what a tapped reminder is about. Render it after the navigator, which must mount first. */
export default function ReminderTapHandler() {
  const { notifications } = useServices();
  const navigation = useNavigation();
  const userId = useSessionState((state) => state.userId);
  const openAssignment = useOpenAssignment();
  const { isReady } = useToasts();

  const handleTap = useEffectEvent((data) => {
    if (data.userId !== userId) return;
    if (data.assignment) openAssignment(data.assignment);
    else navigation.navigate("Assignments", { kind: "tasks" });
  });

  useEffect(() => {
    if (isReady) return notifications.subscribeToTaps((data) => handleTap(data));
  }, [notifications, isReady]);

  return null;
}
