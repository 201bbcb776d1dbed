import { useState } from "react";

/** Holds the `email` of a flow by emailed code, and whether a code was sent to it. */
export function useCodeRecipient(initialEmail) {
  const [recipient, setRecipient] = useState({ email: initialEmail, isCodeSent: false });
  return {
    ...recipient,
    markCodeSent: (email) => setRecipient({ email, isCodeSent: true }),
    editEmail: () => setRecipient({ ...recipient, isCodeSent: false }),
  };
}
