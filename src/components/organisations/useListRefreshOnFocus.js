import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useActions } from "../../store/hooks";

/** Refetches the organisation and assignment lists, which have no event stream, on each focus. */
export function useListRefreshOnFocus() {
  const navigation = useNavigation();
  const { refreshOrganisations } = useActions();
  useEffect(
    () => navigation.addListener("focus", () => refreshOrganisations()),
    [navigation, refreshOrganisations],
  );
}
