import { useState } from "react";
import { useAuthState } from "../../store/hooks";
import ConfirmEmailPrompt from "../accounts/ConfirmEmailPrompt";
import Avatar from "../Avatar";
import Card from "../Card";
import Icon from "../Icon";
import RowContent from "../RowContent";
import NameDialog from "./NameDialog";

/** The signed-in user, with actions to edit the name and to confirm the address. */
export default function AccountSection() {
  const { displayName, email, emailVerified } = useAuthState((state) => state.user);
  const [isEditingName, setIsEditingName] = useState(false);
  return (
    <>
      <Card
        accessibilityLabel={`${displayName}, ${email}. Edit your name`}
        onPress={() => setIsEditingName(true)}
      >
        <RowContent
          leading={<Avatar name={displayName} size={40} />}
          title={displayName}
          subtitle={email}
          trailing={<Icon name="pencil-outline" size={20} />}
        />
      </Card>
      {!emailVerified && <ConfirmEmailPrompt />}
      {isEditingName && (
        <NameDialog displayName={displayName} onDismiss={() => setIsEditingName(false)} />
      )}
    </>
  );
}
