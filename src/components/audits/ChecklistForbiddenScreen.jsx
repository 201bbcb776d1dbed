import { useNavigation } from "@react-navigation/native";
import EmptyState from "../EmptyState";
import Header from "../Header";
import Screen from "../Screen";
import ScrollContent from "../ScrollContent";

/** Replaces an open checklist, under `title`, when the user's new role may not read its results. */
export default function ChecklistForbiddenScreen({ title }) {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <EmptyState
          icon="lock-outline"
          tone="neutral"
          title="Your role has changed"
          message="Only Owners, Consultants and Auditors can see an audit's checklist."
          action={{ label: "Go back", variant: "secondary", onPress: () => navigation.goBack() }}
        />
      </ScrollContent>
    </Screen>
  );
}
