import { useState } from "react";
import { Menu } from "react-native-paper";
import { styles } from "../styles/components/OverflowMenu.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors, typography } from "../styles/theme";
import { useBackButton } from "./hooks/useBackButton";
import Icon from "./Icon";
import IconButton from "./IconButton";

/**
 * A three-dot menu of `items`: `[{label, icon, onPress, isDestructive?}]`. Falsy items are skipped,
 * and an empty menu renders nothing. `label` is the button's accessible name.
 */
export default function OverflowMenu({ items, label = "More options", color = colors.labelText }) {
  const [isOpen, setIsOpen] = useState(false);
  const visibleItems = items.filter(Boolean);
  const closeMenu = () => setIsOpen(false);
  // Paper's own handler does not consume the event, so the screen would close with the menu.
  useBackButton(isOpen && visibleItems.length > 0, closeMenu);
  if (visibleItems.length === 0) return null;

  const button = (
    <IconButton icon="dots-vertical" label={label} color={color} onPress={() => setIsOpen(true)} />
  );
  if (!isOpen) return button;

  // Paper's Menu registers listeners and a portal, so list rows mount one only while it is open.
  return (
    <Menu
      visible
      anchor={button}
      anchorPosition="bottom"
      onDismiss={closeMenu}
      contentStyle={styles.menu}
    >
      {visibleItems.map((item) => {
        const itemColor = item.isDestructive ? colors.dangerText : colors.text;
        return (
          <Menu.Item
            key={item.label}
            title={item.label}
            containerStyle={styles.itemRow}
            titleStyle={[typography.body, { color: itemColor }]}
            titleMaxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
            leadingIcon={item.icon && (() => <Icon name={item.icon} color={itemColor} />)}
            onPress={() => {
              closeMenu();
              item.onPress();
            }}
          />
        );
      })}
    </Menu>
  );
}
