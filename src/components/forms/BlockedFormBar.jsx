import { useNavigation } from "@react-navigation/native";
import BottomBar from "../BottomBar";
import BlockedFormNotice from "./BlockedFormNotice";
import { createDiscardAction } from "./DiscardGuard";

/** The Screen `footer` of a form that can no longer be saved. `reason`: see useBlockedReason. */
export default function BlockedFormBar({ reason }) {
  const navigation = useNavigation();
  return (
    <BottomBar>
      <BlockedFormNotice
        reason={reason}
        onClose={() => navigation.dispatch(createDiscardAction())}
      />
    </BottomBar>
  );
}
