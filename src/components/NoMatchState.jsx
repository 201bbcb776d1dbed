import EmptyState from "./EmptyState";

/** A list whose search and filters match nothing. `onClear` removes them. */
export default function NoMatchState({ title, onClear }) {
  return (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title={title}
      message="Try another word or a different filter."
      action={{ label: "Clear search and filters", variant: "secondary", onPress: onClear }}
    />
  );
}
