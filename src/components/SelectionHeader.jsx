import { View } from "react-native";
import { styles } from "../styles/components/SelectionHeader.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors } from "../styles/theme";
import AppText from "./AppText";
import Header from "./Header";
import HeaderButton from "./HeaderButton";

/**
 * Replaces a screen's header while `selection`, from useSelection, is active. `matchingIds` are the
 * selectable records that the current search shows.
 */
export default function SelectionHeader({ selection, selectedCount, matchingIds, children }) {
  const canSelectMore = matchingIds.some((id) => !selection.selectedIds.has(id));
  const title = (
    <View style={styles.row}>
      <AppText
        role="heading"
        aria-live="polite"
        variant="section"
        color={colors.onNavy}
        maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
        style={styles.count}
      >
        {`${selectedCount.toLocaleString("en")} selected`}
      </AppText>
      {(canSelectMore || selectedCount > 0) && (
        <HeaderButton
          text={canSelectMore ? `Select all ${matchingIds.length.toLocaleString("en")}` : "Clear"}
          onPress={canSelectMore ? () => selection.setSelected(matchingIds, true) : selection.start}
        />
      )}
    </View>
  );
  return (
    <Header title={title} leading="close" onLeadingPress={selection.stop}>
      {children}
    </Header>
  );
}
