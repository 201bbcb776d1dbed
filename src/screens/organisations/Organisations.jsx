import { View } from "react-native";
import ConfirmEmailPrompt from "../../components/accounts/ConfirmEmailPrompt";
import AppText from "../../components/AppText";
import AssignmentsCard from "../../components/assignments/AssignmentsCard";
import BrandMark from "../../components/BrandMark";
import FloatingButton from "../../components/FloatingButton";
import Header from "../../components/Header";
import List from "../../components/List";
import NoOrganisationsState from "../../components/organisations/NoOrganisationsState";
import OrganisationCard from "../../components/organisations/OrganisationCard";
import ReceivedInviteCard from "../../components/organisations/ReceivedInviteCard";
import { useListRefreshOnFocus } from "../../components/organisations/useListRefreshOnFocus";
import Screen from "../../components/Screen";
import { useActions, useAuthState, useSessionState } from "../../store/hooks";
import { selectOrganisationList } from "../../store/selectors/organisations";
import { styles } from "../../styles/screens/organisations/Organisations.styles";

export default function Organisations({ navigation }) {
  const { organisations, receivedInvites } = useSessionState(selectOrganisationList);
  const openOrgId = useSessionState((state) => state.orgId);
  const isEmailVerified = useAuthState((state) => state.user.emailVerified);
  const { openOrganisation } = useActions();
  useListRefreshOnFocus();

  const switchOrganisation = (orgId) =>
    orgId === openOrgId ? navigation.goBack() : openOrganisation(orgId);

  const header = (
    <Header
      leading={openOrgId === null ? "none" : "back"}
      title={<BrandMark />}
      actions={[
        { icon: "cog-outline", label: "Settings", onPress: () => navigation.navigate("Settings") },
      ]}
    />
  );
  const showsAssignments = organisations?.length > 1 || organisations?.[0]?.role === "consultant";
  const listHeader = (
    <View style={styles.listHeader}>
      <AppText role="heading" variant="title">
        Organisations
      </AppText>
      {!isEmailVerified && <ConfirmEmailPrompt />}
      {receivedInvites.map((invite) => (
        <ReceivedInviteCard key={invite.id} invite={invite} />
      ))}
      {showsAssignments && <AssignmentsCard />}
    </View>
  );
  return (
    <Screen header={header}>
      <List
        data={organisations ?? []}
        hasFloatingButton
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<NoOrganisationsState />}
        renderItem={({ item }) => (
          <OrganisationCard
            organisation={item}
            isOpen={item.id === openOrgId}
            onPress={() => switchOrganisation(item.id)}
          />
        )}
      />
      <FloatingButton
        label="Create organisation"
        onPress={() => navigation.navigate("OrganisationForm")}
      />
    </Screen>
  );
}
