import { useNavigation } from "@react-navigation/native";
import EmptyState from "./EmptyState";
import Header from "./Header";
import Screen from "./Screen";
import ScrollContent from "./ScrollContent";

/** Replaces a screen whose record was deleted while open. `recordName` is, for example, "task". */
export default function DeletedScreen({ title, recordName }) {
  const navigation = useNavigation();
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        <EmptyState
          icon="delete-off-outline"
          tone="neutral"
          title={`This ${recordName} was deleted`}
          message="It's no longer part of this organisation."
          action={{ label: "Go back", variant: "secondary", onPress: () => navigation.goBack() }}
        />
      </ScrollContent>
    </Screen>
  );
}
