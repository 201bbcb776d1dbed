import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { useSessionState } from "../../store/hooks";
import { styles } from "../../styles/components/activity/EntryLink.styles";
import { mixins } from "../../styles/theme";
import Icon from "../Icon";
import { getEntryRoute, selectHasEntryRoute } from "./entryRoute";

/**
 * Makes `children` open the record of `entry`, while it exists. The whole row is not the button,
 * because VoiceOver cannot reach the button that the entry's details nest in it.
 */
export default function EntryLink({ entry, children }) {
  const navigation = useNavigation();
  const hasRoute = useSessionState((state) => selectHasEntryRoute(state, entry));
  if (!hasRoute) return <View accessible>{children}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate(...getEntryRoute(entry))}
      style={({ pressed }) => [styles.link, pressed && mixins.pressed]}
    >
      <View style={styles.text}>{children}</View>
      <Icon name="chevron-right" />
    </Pressable>
  );
}
