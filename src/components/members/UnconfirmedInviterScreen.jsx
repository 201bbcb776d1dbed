import { useConfirmEmailAction } from "../accounts/useConfirmEmailAction";
import EmptyState from "../EmptyState";
import Header from "../Header";
import Screen from "../Screen";
import ScrollContent from "../ScrollContent";

/** Replaces the invite form, under its `title`, until the user's address is confirmed. */
export default function UnconfirmedInviterScreen({ title }) {
  const action = useConfirmEmailAction();
  return (
    <Screen header={<Header title={title} leading="close" />}>
      <ScrollContent>
        <EmptyState
          icon="email-check-outline"
          title="Confirm your email first"
          message="Invites go out in your name, so we check your address with a code."
          action={action}
        />
      </ScrollContent>
    </Screen>
  );
}
