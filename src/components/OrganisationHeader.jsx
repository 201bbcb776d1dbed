import { useNavigation } from "@react-navigation/native";
import { Pressable, View } from "react-native";
import { ROLE_LABELS } from "../lib/labels";
import { useSessionState } from "../store/hooks";
import { selectOrganisation, selectRole } from "../store/selectors/organisations";
import { styles } from "../styles/components/OrganisationHeader.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors, mixins } from "../styles/theme";
import AppText from "./AppText";
import Header from "./Header";
import Icon from "./Icon";

/** The header of a tab: the open organisation, the user's role, and `children` under them. */
export default function OrganisationHeader({ children }) {
  const navigation = useNavigation();
  const name = useSessionState((state) => selectOrganisation(state)?.name ?? "");
  const role = useSessionState(selectRole);

  const switcher = (
    <Pressable
      role="button"
      aria-label={`${name}, switch organisation`}
      onPress={() => navigation.navigate("Organisations")}
      style={({ pressed }) => [styles.switcher, pressed && mixins.pressed]}
    >
      <View style={styles.nameRow}>
        <AppText
          variant="title"
          color={colors.onNavy}
          numberOfLines={2}
          maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
          style={styles.name}
        >
          {name}
        </AppText>
        <Icon name="chevron-down" color={colors.accent} />
      </View>
      <AppText
        variant="secondary"
        color={colors.onNavySecondary}
        maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
      >
        {ROLE_LABELS[role]}
      </AppText>
    </Pressable>
  );
  const actions = [
    {
      icon: "account-multiple-outline",
      label: "Members",
      onPress: () => navigation.navigate("Members"),
    },
    { icon: "cog-outline", label: "Settings", onPress: () => navigation.navigate("Settings") },
  ];
  return (
    <Header leading="none" title={switcher} actions={actions}>
      {children}
    </Header>
  );
}
