import AppText from "../AppText";
import Card from "../Card";
import SectionHeader from "../SectionHeader";

/** A heading over a card of selectable `text`, or of the `emptyMessage`. */
export default function TextSection({ title, text, emptyMessage }) {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {text ? (
          <AppText selectable>{text}</AppText>
        ) : (
          <AppText variant="secondary">{emptyMessage}</AppText>
        )}
      </Card>
    </>
  );
}
