import { View } from "react-native";
import AppText from "../../components/AppText";
import EmptyState from "../../components/EmptyState";
import Header from "../../components/Header";
import List from "../../components/List";
import Screen from "../../components/Screen";
import UnsentChangeCard from "../../components/sync/UnsentChangeCard";
import { useSessionState } from "../../store/hooks";
import { selectQueueItems } from "../../store/selectors/syncQueue";
import { styles } from "../../styles/screens/sync/WaitingToSync.styles";

/** Lists the unsent changes of all the user's organisations, including former ones. */
export default function WaitingToSync({ navigation }) {
  const changes = useSessionState(selectQueueItems);
  const organisations = useSessionState((state) => state.organisations);

  function getOrganisationName(orgId) {
    if (!organisations) return undefined;
    return organisations.find(({ id }) => id === orgId)?.name ?? "A former organisation";
  }

  // The key resets a recycled row's state, so that its open dialog cannot discard another change.
  const renderChange = ({ item }) => (
    <View style={styles.item}>
      <UnsentChangeCard
        key={item.id}
        change={item}
        organisationName={getOrganisationName(item.orgId)}
      />
    </View>
  );

  return (
    <Screen header={<Header title="Waiting to sync" />}>
      <List
        data={changes}
        renderItem={renderChange}
        ListHeaderComponent={
          changes.length > 0 ? (
            <AppText variant="secondary">
              These changes are saved on this phone until they are sent or you discard them.
            </AppText>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title="Everything is synced"
            message="Changes you make without a connection wait here until they are sent."
            action={{ label: "Go back", variant: "secondary", onPress: () => navigation.goBack() }}
          />
        }
      />
    </Screen>
  );
}
