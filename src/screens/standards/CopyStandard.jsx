import EmptyState from "../../components/EmptyState";
import Header from "../../components/Header";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import CopyStandardForm from "../../components/standards/CopyStandardForm";
import RecordGate from "../../components/RecordGate";
import { useSessionState } from "../../store/hooks";
import { selectCopyTargets } from "../../store/selectors/organisations";

const TITLE = "Copy standard";

export default function CopyStandard({ route, navigation }) {
  const organisations = useSessionState(selectCopyTargets);
  if (organisations.length === 0) {
    return (
      <Screen header={<Header title={TITLE} leading="close" />}>
        <ScrollContent>
          <EmptyState
            icon="content-copy"
            title="Nowhere to copy it yet"
            message="You can copy a standard to another organisation where you are an Owner or a Consultant."
            action={{
              label: "Create organisation",
              onPress: () => navigation.navigate("OrganisationForm"),
            }}
          />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <RecordGate title={TITLE} collection="standards" recordId={route.params.standardId}>
      {(standard) => (
        <CopyStandardForm title={TITLE} standard={standard} organisations={organisations} />
      )}
    </RecordGate>
  );
}
