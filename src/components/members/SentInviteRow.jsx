import { ActivityIndicator } from "react-native";
import { ROLE_LABELS } from "../../lib/labels";
import { useActions, useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { styles } from "../../styles/components/members/SentInviteRow.styles";
import { colors } from "../../styles/theme";
import Button from "../Button";
import { useAsyncAction } from "../hooks/useAsyncAction";
import IconTile from "../IconTile";
import RowContent from "../RowContent";
import RevokeInviteDialog from "./RevokeInviteDialog";
import RowMenu from "./RowMenu";
import { useInviteExpiry } from "./useInviteExpiry";

/** A pending `invite`, which an Owner can resend or revoke. */
export default function SentInviteRow({ invite, onOpenDialog }) {
  const canManageMembers = useSessionState((state) => selectCan(state, "manage_members"));
  const { resendInvite } = useActions();
  const [resendEmail, isResending] = useAsyncAction(() => resendInvite(invite.id), {
    successMessage: `Invite sent again to ${invite.invitedEmail}.`,
  });
  const expiry = useInviteExpiry(invite);
  const menuItems = [
    { label: "Resend invite", icon: "email-sync-outline", onPress: resendEmail },
    {
      label: "Revoke invite",
      icon: "email-remove-outline",
      isDestructive: true,
      onPress: () => onOpenDialog(RevokeInviteDialog, { invite }),
    },
  ];
  const menu = canManageMembers && (
    <RowMenu label={`Options for ${invite.invitedEmail}`} items={menuItems} />
  );
  return (
    <RowContent
      leading={
        <IconTile
          icon={expiry.isExpired ? "email-alert-outline" : "email-outline"}
          tone={expiry.isExpired ? "danger" : "accent"}
          isRound
        />
      }
      title={invite.invitedEmail}
      subtitle={`${ROLE_LABELS[invite.role]} · ${expiry.text}`}
      subtitleColor={expiry.isExpired ? colors.dangerText : undefined}
      trailing={
        isResending ? <ActivityIndicator aria-label="Sending" color={colors.accent} /> : menu
      }
    >
      {canManageMembers && expiry.isExpired && (
        <Button
          variant="link"
          label="Resend"
          accessibilityLabel={`Resend invite to ${invite.invitedEmail}`}
          onPress={resendEmail}
          style={styles.resendButton}
        />
      )}
    </RowContent>
  );
}
