import { FlashList } from "@shopify/flash-list";
import { useDeferredValue, useMemo, useState } from "react";
import { View } from "react-native";
import { createSearchTextGetter, filterByQuery } from "../../domain/search";
import { styles } from "../../styles/components/forms/PickerList.styles";
import AppText from "../AppText";
import EmptyState from "../EmptyState";
import ListCell from "../ListCell";
import SearchField from "../SearchField";
import OptionRow from "./OptionRow";

const getSearchText = createSearchTextGetter((option) => [
  option.code,
  option.label,
  option.description,
]);

/** The searchable list of a PickerField; see it for the props. */
export default function PickerList({
  options,
  selectedValues,
  isMultiple,
  maxCount,
  searchPlaceholder,
  emptyMessage,
  onPressOption,
}) {
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const matchingOptions = useMemo(
    () => filterByQuery(options, deferredQuery, getSearchText),
    [options, deferredQuery],
  );
  const isFull = selectedValues.length >= maxCount;

  function renderOption({ item: option }) {
    const isSelected = selectedValues.includes(option.value);
    return (
      <OptionRow
        option={option}
        role={isMultiple ? "checkbox" : "radio"}
        isSelected={isSelected}
        isDisabled={isFull && !isSelected}
        onPress={() => onPressOption(option.value)}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField value={query} onChange={setQuery} placeholder={searchPlaceholder} />
        {isFull && <AppText variant="secondary">You can choose up to {maxCount}.</AppText>}
      </View>
      <View style={styles.list}>
        <FlashList
          CellRendererComponent={ListCell}
          data={matchingOptions}
          renderItem={renderOption}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              tone="neutral"
              message={options.length === 0 ? emptyMessage : "Nothing matches. Try another word."}
            />
          }
        />
      </View>
    </>
  );
}
