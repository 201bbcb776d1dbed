import { View } from "react-native";
import { styles } from "../styles/components/ListToolbar.styles";
import { FIXED_AREA_MAX_FONT_SCALE } from "../styles/theme";
import Button from "./Button";
import SearchField from "./SearchField";

/**
 * The fixed area above a list: a SearchField, the button that starts `selection`, from
 * useSelection, and then `children`.
 */
export default function ListToolbar({ selection, children, ...searchProps }) {
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField {...searchProps} />
        </View>
        {selection.isAllowed && !selection.isActive && (
          <Button
            variant="secondary"
            label="Select"
            maxFontScale={FIXED_AREA_MAX_FONT_SCALE}
            onPress={selection.start}
          />
        )}
      </View>
      {children}
    </View>
  );
}
