import { useState } from "react";
import { View } from "react-native";
import AppText from "../../components/AppText";
import Header from "../../components/Header";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import SectionHeader from "../../components/SectionHeader";
import AccountSection from "../../components/settings/AccountSection";
import OrganisationSection from "../../components/settings/OrganisationSection";
import SettingsRow from "../../components/settings/SettingsRow";
import SignOutDialog from "../../components/settings/SignOutDialog";
import { formatCount } from "../../lib/format";
import { useServices, useSessionState } from "../../store/hooks";
import { selectOrganisation } from "../../store/selectors/organisations";
import { selectSyncStatus } from "../../store/selectors/sync";
import { styles } from "../../styles/screens/settings/Settings.styles";

export default function Settings({ navigation }) {
  const { appVersion } = useServices();
  const organisation = useSessionState(selectOrganisation);
  const { waitingCount, failedCount } = useSessionState(selectSyncStatus);
  const [isSigningOut, setIsSigningOut] = useState(false);
  const unsentCount = waitingCount + failedCount;

  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent>
        <AccountSection />
        {organisation && <OrganisationSection organisation={organisation} />}
        <SectionHeader title="This phone" />
        <View>
          <SettingsRow
            isFirst
            icon="cloud-sync-outline"
            title="Waiting to sync"
            subtitle={
              unsentCount > 0
                ? formatCount(unsentCount, "unsent change")
                : "Everything has been sent"
            }
            hasChevron
            onPress={() => navigation.navigate("WaitingToSync")}
          />
          <SettingsRow
            isLast
            icon="logout"
            title="Sign out"
            onPress={() => setIsSigningOut(true)}
          />
        </View>
        <AppText variant="secondary" style={styles.version}>
          Tickmark {appVersion}
        </AppText>
      </ScrollContent>
      {isSigningOut && <SignOutDialog onDismiss={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
