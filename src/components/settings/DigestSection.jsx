import { useState } from "react";
import { useAuthActions, useAuthState } from "../../store/hooks";
import { useAsyncAction } from "../hooks/useAsyncAction";
import SectionHeader from "../SectionHeader";
import SwitchRow from "./SwitchRow";

const SUBTITLE = "In the morning, only when tasks or reviews need you";

/** The switch for the daily email. The server stores it, so changing it needs a connection. */
export default function DigestSection() {
  const { digestEnabled, emailVerified } = useAuthState((state) => state.user);
  const { updateProfile } = useAuthActions();
  const [requestedValue, setRequestedValue] = useState(null);
  const [saveValue, isSaving] = useAsyncAction((isOn) => {
    setRequestedValue(isOn);
    return updateProfile({ digestEnabled: isOn });
  });
  return (
    <>
      <SectionHeader title="Email" detail="All organisations" />
      <SwitchRow
        isFirst
        isLast
        icon="email-outline"
        title="Daily email"
        subtitle={emailVerified ? SUBTITLE : "Starts once you confirm your email address"}
        isOn={isSaving ? requestedValue : digestEnabled}
        onChange={saveValue}
      />
    </>
  );
}
