import { Pressable, View } from "react-native";
import { styles } from "../styles/components/SelectionHeader.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors, mixins } from "../styles/theme";
import AppText from "./AppText";
import Header from "./Header";

const TEXT_PROPS = { color: colors.onNavy, maxFontSizeMultiplier: FIXED_AREA_MAX_FONT_SCALE };

/**
 * Replaces a screen's header while `selection`, from useSelection, is active. `matchingIds` are the
 * selectable records that the current search shows.
 */
export default function SelectionHeader({ selection, selectedCount, matchingIds, children }) {
  const canSelectMore = matchingIds.some((id) => !selection.selectedIds.has(id));
  const title = (
    <View style={styles.row}>
      <AppText
        {...TEXT_PROPS}
        role="heading"
        aria-live="polite"
        variant="section"
        style={styles.count}
      >
        {`${selectedCount.toLocaleString("en")} selected`}
      </AppText>
      {(canSelectMore || selectedCount > 0) && (
        <Pressable
          role="button"
          onPress={canSelectMore ? () => selection.setSelected(matchingIds, true) : selection.start}
          style={({ pressed }) => [styles.button, pressed && mixins.pressed]}
        >
          <AppText {...TEXT_PROPS} variant="row">
            {canSelectMore ? `Select all ${matchingIds.length.toLocaleString("en")}` : "Clear"}
          </AppText>
        </Pressable>
      )}
    </View>
  );
  return (
    <Header title={title} leading="close" onLeadingPress={selection.stop}>
      {children}
    </Header>
  );
}
