import { useNavigation } from "@react-navigation/native";
import { millisecondsInMinute } from "date-fns/constants";
import { useAuthActions, useAuthState } from "../../store/hooks";
import { useAsyncAction } from "../hooks/useAsyncAction";
import { useNowMs } from "../hooks/useNowMs";
import { useToasts } from "../hooks/useToasts";

const CODE_LIFETIME_MS = 10 * millisecondsInMinute;

/** Returns the Button props that open ConfirmEmail, with a new code if sign-up's has expired. */
export function useConfirmEmailAction() {
  const navigation = useNavigation();
  const { email, createdAt } = useAuthState((state) => state.user);
  const { requestCode } = useAuthActions();
  const { showError } = useToasts();
  const isCodeExpired = useNowMs() - Date.parse(createdAt) >= CODE_LIFETIME_MS;

  const [openConfirmation, isBusy] = useAsyncAction(async () => {
    // The screen opens after a failure too: it takes an earlier code and corrects the address.
    if (isCodeExpired) await requestCode(email).catch(showError);
    navigation.navigate("ConfirmEmail");
  });
  return {
    label: isCodeExpired ? "Email me a code" : "Enter code",
    isBusy,
    onPress: openConfirmation,
  };
}
