import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { styles } from "../styles/components/Header.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors } from "../styles/theme";
import AppText from "./AppText";
import GradientPanel from "./GradientPanel";
import HeaderButton from "./HeaderButton";
import IconButton from "./IconButton";
import OverflowMenu from "./OverflowMenu";

const LEADING_BUTTONS = {
  back: { icon: "arrow-left", label: "Back" },
  close: { icon: "close", label: "Close" },
};

/**
 * The gradient header, for Screen's `header`.
 * - `title`: a string, or an element that replaces the title.
 * - `leading`: "back", "close" or "none". `onLeadingPress` replaces going back.
 * - `actions`: `[{icon, label, onPress, text?}]`, shown as icon buttons unless they have `text`.
 * - `menuItems`: see OverflowMenu.
 * - `children`: content under the title row.
 */
export default function Header({
  title,
  leading = "back",
  onLeadingPress,
  actions = [],
  menuItems = [],
  children,
}) {
  const navigation = useNavigation();
  const leadingButton = LEADING_BUTTONS[leading];
  return (
    <GradientPanel>
      <View style={[styles.titleRow, !leadingButton && styles.titleRowWithoutButton]}>
        {leadingButton && (
          <IconButton
            {...leadingButton}
            color={colors.onNavy}
            onPress={onLeadingPress ?? (() => navigation.goBack())}
          />
        )}
        <View style={styles.title}>
          {typeof title === "string" ? (
            <AppText
              role="heading"
              variant="section"
              color={colors.onNavy}
              numberOfLines={2}
              maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {actions.map((action) =>
          action.text ? (
            <HeaderButton
              key={action.label}
              {...action}
              style={menuItems.length === 0 && styles.lastButton}
            />
          ) : (
            <IconButton key={action.label} {...action} color={colors.onNavy} />
          ),
        )}
        <OverflowMenu items={menuItems} color={colors.onNavy} />
      </View>
      {children ? <View style={styles.content}>{children}</View> : null}
    </GradientPanel>
  );
}
