import { useNavigation } from "@react-navigation/native";
import { ROLE_LABELS } from "../../lib/labels";
import { useAuthState, useSessionState } from "../../store/hooks";
import { selectToDoCount } from "../../store/selectors/members";
import { selectCan } from "../../store/selectors/organisations";
import AppText from "../AppText";
import Avatar from "../Avatar";
import { useBreakPoints } from "../hooks/useBreakPoints";
import RowContent from "../RowContent";
import LeaveDialog from "./LeaveDialog";
import ReassignDialog from "./ReassignDialog";
import RemoveMemberDialog from "./RemoveMemberDialog";
import RoleDialog from "./RoleDialog";
import RowMenu from "./RowMenu";

/** An active `member`, with a menu of the actions that the user's role allows on them. */
export default function MemberRow({ member, onOpenDialog }) {
  const navigation = useNavigation();
  const fitText = useBreakPoints();
  const isCurrentUser = useAuthState((state) => state.user.id === member.userId);
  const canManageMembers = useSessionState((state) => selectCan(state, "manage_members"));
  const canReassign = useSessionState(
    (state) => selectCan(state, "edit_tasks") && selectToDoCount(state, member.userId) > 0,
  );
  const createItem = (label, icon, DialogComponent) => ({
    label,
    icon,
    onPress: () => onOpenDialog(DialogComponent, { member }),
  });
  const menuItems = [
    {
      label: "Training history",
      icon: "certificate-outline",
      onPress: () => navigation.navigate("TrainingHistory", { userId: member.userId }),
    },
    canManageMembers && createItem("Change role", "shield-account-outline", RoleDialog),
    canReassign && createItem("Reassign tasks", "account-switch-outline", ReassignDialog),
    canManageMembers &&
      !isCurrentUser && {
        ...createItem("Remove", "account-remove-outline", RemoveMemberDialog),
        isDestructive: true,
      },
    isCurrentUser && {
      ...createItem("Leave organisation", "exit-to-app", LeaveDialog),
      isDestructive: true,
    },
  ];
  return (
    <RowContent
      leading={<Avatar name={member.displayName} size={40} />}
      title={isCurrentUser ? `${member.displayName} (you)` : member.displayName}
      trailing={<RowMenu label={`Options for ${member.displayName}`} items={menuItems} />}
    >
      <AppText variant="label">{ROLE_LABELS[member.role]}</AppText>
      <AppText variant="secondary">{fitText(member.email, "secondary")}</AppText>
    </RowContent>
  );
}
