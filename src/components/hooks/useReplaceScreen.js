import {
  NavigationContainerRefContext,
  StackActions,
  useNavigation,
} from "@react-navigation/native";
import { use } from "react";

/**
 * Returns `replaceScreen(routeName, params)`. Unlike `navigation.replace`, it opens the route from
 * the previous screen, and therefore in that screen's tab if the tab's stack has the route.
 */
export function useReplaceScreen() {
  const navigation = useNavigation();
  const container = use(NavigationContainerRefContext);

  return function replaceScreen(routeName, params) {
    if (!navigation.isFocused()) return navigation.replace(routeName, params);
    navigation.goBack();
    // The container dispatches to the innermost focused navigator.
    container.dispatch(StackActions.push(routeName, params));
  };
}
