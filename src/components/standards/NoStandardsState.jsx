import { useNavigation } from "@react-navigation/native";
import { useSessionState } from "../../store/hooks";
import { selectCan } from "../../store/selectors/organisations";
import EmptyState from "../EmptyState";

/** The empty state of a list of standards. */
export default function NoStandardsState() {
  const navigation = useNavigation();
  const canEdit = useSessionState((state) => selectCan(state, "edit_standards"));
  return (
    <EmptyState
      icon="book-open-variant-outline"
      title="No standards yet"
      message={
        canEdit
          ? "Start from NABH, ISO, CAP or NAAC, or write your own."
          : "They appear here once an Owner or a Consultant adds one."
      }
      action={
        canEdit && { label: "Add standard", onPress: () => navigation.navigate("StandardForm") }
      }
    />
  );
}
