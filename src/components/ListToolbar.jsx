import { View } from "react-native";
import { styles } from "../styles/components/ListToolbar.styles";
import Button from "./Button";
import IconButton from "./IconButton";
import SearchField from "./SearchField";

/**
 * The fixed area above a list: a SearchField, a filter button if `onOpenFilters` is given, the way
 * into `selection`, from useSelection, and then `children`.
 */
export default function ListToolbar({ selection, onOpenFilters, children, ...searchProps }) {
  return (
    <View style={styles.toolbar}>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField {...searchProps} />
        </View>
        {onOpenFilters && (
          <IconButton isOutlined icon="filter-variant" label="Filters" onPress={onOpenFilters} />
        )}
        {selection.isAllowed && !selection.isActive && (
          <Button variant="secondary" label="Select" onPress={selection.start} />
        )}
      </View>
      {children}
    </View>
  );
}
