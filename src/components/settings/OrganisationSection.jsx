import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { formatTimeZone } from "../../lib/format";
import { ROLE_LABELS, SECTOR_LABELS } from "../../lib/labels";
import { useSessionState } from "../../store/hooks";
import { selectCan, selectRole } from "../../store/selectors/organisations";
import LeaveDialog from "../members/LeaveDialog";
import SectionHeader from "../SectionHeader";
import DeleteOrganisationDialog from "./DeleteOrganisationDialog";
import SettingsRow from "./SettingsRow";

/** The actions on the open `organisation` that the user's role allows. */
export default function OrganisationSection({ organisation }) {
  const navigation = useNavigation();
  const role = useSessionState(selectRole);
  const canManage = useSessionState((state) => selectCan(state, "manage_organisation"));
  const canReadActivity = useSessionState((state) => selectCan(state, "read_reports"));
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <SectionHeader title={organisation.name} detail={ROLE_LABELS[role]} />
      <View>
        {canManage && (
          <SettingsRow
            isFirst
            icon="pencil-outline"
            title="Edit organisation"
            subtitle={`${SECTOR_LABELS[organisation.sector]} · ${formatTimeZone(organisation.timeZone)} time zone`}
            hasChevron
            onPress={() => navigation.navigate("OrganisationForm", { isEditing: true })}
          />
        )}
        <SettingsRow
          isFirst={!canManage}
          icon="account-multiple-outline"
          title="Members"
          hasChevron
          onPress={() => navigation.navigate("Members")}
        />
        {canReadActivity && (
          <SettingsRow
            icon="history"
            title="Activity log"
            hasChevron
            onPress={() => navigation.navigate("ActivityLog")}
          />
        )}
        <SettingsRow
          isLast={!canManage}
          icon="exit-to-app"
          title="Leave organisation"
          onPress={() => setOpenDialog("leave")}
        />
        {canManage && (
          <SettingsRow
            isLast
            icon="trash-can-outline"
            title="Delete organisation"
            isDestructive
            onPress={() => setOpenDialog("delete")}
          />
        )}
      </View>
      {openDialog === "leave" && <LeaveDialog onDismiss={closeDialog} />}
      {openDialog === "delete" && (
        <DeleteOrganisationDialog name={organisation.name} onDismiss={closeDialog} />
      )}
    </>
  );
}
