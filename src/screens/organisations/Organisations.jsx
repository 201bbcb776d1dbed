import { useEffect } from "react";
import { View } from "react-native";
import ConfirmEmailPrompt from "../../components/accounts/ConfirmEmailPrompt";
import AppText from "../../components/AppText";
import AssignmentsCard from "../../components/assignments/AssignmentsCard";
import BrandMark from "../../components/BrandMark";
import EmptyState from "../../components/EmptyState";
import ErrorState from "../../components/ErrorState";
import FloatingButton from "../../components/FloatingButton";
import Header from "../../components/Header";
import { useAsyncAction } from "../../components/hooks/useAsyncAction";
import List from "../../components/List";
import OrganisationCard from "../../components/organisations/OrganisationCard";
import ReceivedInviteCard from "../../components/organisations/ReceivedInviteCard";
import Screen from "../../components/Screen";
import Skeleton from "../../components/Skeleton";
import { useActions, useAuthState, useSessionState } from "../../store/hooks";
import { selectOrganisationList } from "../../store/selectors/organisations";
import { styles } from "../../styles/screens/organisations/Organisations.styles";

export default function Organisations({ navigation }) {
  const { organisations, receivedInvites, error } = useSessionState(selectOrganisationList);
  const openOrgId = useSessionState((state) => state.orgId);
  const { email, emailVerified } = useAuthState((state) => state.user);
  const { openOrganisation, refreshOrganisations } = useActions();
  const [checkInvites, isCheckingInvites] = useAsyncAction(() => refreshOrganisations());
  const switchOrganisation = (orgId) =>
    orgId === openOrgId ? navigation.goBack() : openOrganisation(orgId);

  // Only the open organisation has an event stream, so the list refreshes whenever it is shown.
  useEffect(
    () => navigation.addListener("focus", () => refreshOrganisations()),
    [navigation, refreshOrganisations],
  );

  function renderEmptyList() {
    if (organisations)
      return (
        <EmptyState
          icon="office-building-outline"
          message="Create your first organisation or wait for an invite."
          action={
            emailVerified && {
              variant: "secondary",
              label: "Check for invites",
              isBusy: isCheckingInvites,
              onPress: checkInvites,
            }
          }
        />
      );
    return error ? (
      <ErrorState
        title="Your organisations didn't load"
        error={error}
        onRetry={refreshOrganisations}
      />
    ) : (
      <Skeleton />
    );
  }

  const header = (
    <Header
      leading={openOrgId === null ? "none" : "back"}
      title={<BrandMark />}
      actions={[
        { icon: "cog-outline", label: "Settings", onPress: () => navigation.navigate("Settings") },
      ]}
    />
  );
  const hasClients = organisations?.length > 1 || organisations?.[0]?.role === "consultant";
  const listHeader = (
    <View style={styles.listHeader}>
      <AppText role="heading" variant="title">
        Organisations
      </AppText>
      {!emailVerified && (
        <ConfirmEmailPrompt
          message={`Enter the code we sent to ${email} to see and send invites.`}
        />
      )}
      {receivedInvites.map((invite) => (
        <ReceivedInviteCard key={invite.id} invite={invite} />
      ))}
      {hasClients && <AssignmentsCard />}
    </View>
  );
  const hasOnlyInvites = organisations?.length === 0 && receivedInvites.length > 0;
  return (
    <Screen header={header}>
      <List
        data={organisations ?? []}
        hasFloatingButton
        ListHeaderComponent={listHeader}
        ListEmptyComponent={hasOnlyInvites ? null : renderEmptyList()}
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
