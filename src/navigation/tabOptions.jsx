import Icon from "../components/Icon";
import { colors } from "../styles/theme";

export const TAB_BAR_OPTIONS = {
  headerShown: false,
  tabBarActiveTintColor: colors.accentText,
  tabBarInactiveTintColor: colors.secondaryText,
  tabBarAllowFontScaling: false,
  tabBarLabelPosition: "below-icon",
  tabBarLabelStyle: {
    fontSize: 11,
    lineHeight: 16,
    fontWeight: "700",
    letterSpacing: -0.2,
    // With five tabs at 320 points, a label fits only by taking its tab's padding too.
    marginHorizontal: -5,
    maxWidth: "120%",
  },
  tabBarBadgeStyle: { end: -8, fontSize: 11, fontWeight: "800" },
};

/**
 * Returns a tab's options. `icon` is filled, and has an "-outline" variant for an inactive tab.
 * `badgeCount` is the number of items that need the user's attention.
 */
export function getTabOptions(label, icon, badgeCount = 0) {
  const hasBadge = badgeCount > 0;
  return {
    title: label,
    tabBarAccessibilityLabel: hasBadge ? `${label}, ${badgeCount} waiting for you` : label,
    tabBarBadge: hasBadge ? formatBadge(badgeCount) : undefined,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} color={color} />
    ),
  };
}

function formatBadge(count) {
  return count > 99 ? "99+" : count;
}
