import Callout from "../Callout";
import { useConfirmEmailAction } from "./useConfirmEmailAction";

/** Asks the user to confirm their address. */
export default function ConfirmEmailPrompt() {
  const action = useConfirmEmailAction();
  return (
    <Callout
      tone="info"
      icon="email-check-outline"
      title="Confirm your email"
      message="You need a confirmed address to see and send invites."
      action={action}
    />
  );
}
