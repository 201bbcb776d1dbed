import { useState } from "react";
import { useAuthState } from "../../store/hooks";
import ConfirmEmailPrompt from "../accounts/ConfirmEmailPrompt";
import Avatar from "../Avatar";
import Button from "../Button";
import Card from "../Card";
import RowContent from "../RowContent";
import NameDialog from "./NameDialog";

/** Who is signed in, with a way to change the name and to confirm the address. */
export default function AccountSection() {
  const { displayName, email, emailVerified } = useAuthState((state) => state.user);
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <>
      <Card>
        <RowContent
          leading={<Avatar name={displayName} size={48} />}
          title={displayName}
          subtitle={email}
          trailing={
            <Button
              variant="link"
              label="Edit"
              accessibilityLabel="Edit your name"
              onPress={() => setIsEditingName(true)}
            />
          }
        />
      </Card>
      {!emailVerified && (
        <ConfirmEmailPrompt message="You need a confirmed address to see and send invites." />
      )}
      {isEditingName && (
        <NameDialog displayName={displayName} onDismiss={() => setIsEditingName(false)} />
      )}
    </>
  );
}
