import FloatingButton from "../../components/FloatingButton";
import OrganisationGate from "../../components/OrganisationGate";
import OrganisationHeader from "../../components/OrganisationHeader";
import Screen from "../../components/Screen";
import ScrollContent from "../../components/ScrollContent";
import SectionHeader from "../../components/SectionHeader";
import NoStandardsState from "../../components/standards/NoStandardsState";
import StandardCard from "../../components/standards/StandardCard";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import { selectStandardProgress } from "../../store/selectors/progress";
import { selectStandardsById } from "../../store/selectors/records";

export default function Standards({ navigation }) {
  const standardsById = useSessionState(selectStandardsById);
  const progressList = useSessionState(selectStandardProgress);
  const canEdit = useSessionState((state) => selectCan(state, "edit_standards"));
  const isEmpty = progressList.length === 0;
  const hasFloatingButton = canEdit && !isEmpty;

  return (
    <Screen header={<OrganisationHeader />}>
      <OrganisationGate>
        <ScrollContent isRefreshable hasFloatingButton={hasFloatingButton}>
          {isEmpty ? <NoStandardsState /> : <SectionHeader title="Standards" />}
          {progressList.map((progress) => (
            <StandardCard
              key={progress.id}
              progress={progress}
              version={standardsById.get(progress.id).version}
            />
          ))}
        </ScrollContent>
        {hasFloatingButton && (
          <FloatingButton
            label="Add standard"
            onPress={() => navigation.navigate("StandardForm")}
          />
        )}
      </OrganisationGate>
    </Screen>
  );
}
