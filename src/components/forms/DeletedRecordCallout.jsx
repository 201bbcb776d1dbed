import Callout from "../Callout";

/** Tells the user of an open form that its record, such as a "task", was deleted. */
export default function DeletedRecordCallout({ recordName }) {
  return (
    <Callout
      tone="danger"
      icon="delete-off-outline"
      title={`This ${recordName} was deleted`}
      message="Your changes can't be saved. Copy anything you need before you close."
    />
  );
}
