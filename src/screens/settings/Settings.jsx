import AppText from "../../components/AppText";
import Header from "../../components/Header";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import AccountSection from "../../components/settings/AccountSection";
import DigestSection from "../../components/settings/DigestSection";
import OrganisationSection from "../../components/settings/OrganisationSection";
import ReminderSection from "../../components/settings/ReminderSection";
import SecuritySection from "../../components/settings/SecuritySection";
import StorageSection from "../../components/settings/StorageSection";
import { useServices, useSessionState } from "../../store/hooks";
import { selectOrganisation } from "../../store/selectors/organisations";
import { styles } from "../../styles/screens/settings/Settings.styles";

export default function Settings() {
  const { appVersion } = useServices();
  const organisation = useSessionState(selectOrganisation);

  return (
    <Screen header={<Header title="Settings" />}>
      <ScrollContent>
        <AccountSection />
        {organisation && <OrganisationSection organisation={organisation} />}
        <ReminderSection />
        <DigestSection />
        <StorageSection />
        <SecuritySection />
        <AppText variant="secondary" style={styles.version}>
          Tickmark {appVersion}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
