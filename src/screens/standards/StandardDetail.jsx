import RecordGate from "../../components/RecordGate";
import StandardScreen from "../../components/standards/StandardScreen";

export default function StandardDetail({ route }) {
  // The key resets the search and the selection when this route gets another `standardId`.
  return (
    <RecordGate title="Standard" collection="standards" recordId={route.params.standardId}>
      {(standard) => (
        <StandardScreen
          key={standard.id}
          standard={standard}
          isAssigning={route.params.isAssigning}
        />
      )}
    </RecordGate>
  );
}
