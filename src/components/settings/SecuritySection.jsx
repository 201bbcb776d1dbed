import { useState } from "react";
import { View } from "react-native";
import { useAuthState } from "../../store/hooks";
import SectionHeader from "../SectionHeader";
import DeleteAccountDialog from "./DeleteAccountDialog";
import PasswordDialog from "./PasswordDialog";
import SettingsRow from "./SettingsRow";
import SignOutDialog from "./SignOutDialog";

/** The password, signing out and deleting the account. */
export default function SecuritySection() {
  const hasPassword = useAuthState((state) => state.user.hasPassword);
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <SectionHeader title="Account" />
      <View>
        <SettingsRow
          isFirst
          icon="lock-outline"
          title={hasPassword ? "Change password" : "Set a password"}
          subtitle={hasPassword ? undefined : "You sign in with an emailed code"}
          onPress={() => setOpenDialog("password")}
        />
        <SettingsRow icon="logout" title="Sign out" onPress={() => setOpenDialog("signOut")} />
        <SettingsRow
          isLast
          icon="account-remove-outline"
          title="Delete account"
          isDestructive
          onPress={() => setOpenDialog("delete")}
        />
      </View>
      {openDialog === "password" && <PasswordDialog onDismiss={closeDialog} />}
      {openDialog === "signOut" && <SignOutDialog onDismiss={closeDialog} />}
      {openDialog === "delete" && <DeleteAccountDialog onDismiss={closeDialog} />}
    </>
  );
}
