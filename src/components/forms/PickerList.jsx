import { FlashList } from "@shopify/flash-list";
import { useMemo, useState } from "react";
import { View } from "react-native";
import { styles } from "../../styles/components/forms/PickerList.styles";
import AppText from "../AppText";
import EmptyState from "../EmptyState";
import SearchField from "../SearchField";
import OptionRow from "./OptionRow";

function filterOptions(options, query) {
  const terms = query.toLowerCase().split(/\s+/);
  return options.filter(({ code, label, description }) => {
    const text = [code, label, description].join(" ").toLowerCase();
    return terms.every((term) => text.includes(term));
  });
}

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
  const matchingOptions = useMemo(() => filterOptions(options, query), [options, query]);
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
          data={matchingOptions}
          renderItem={renderOption}
          keyExtractor={(option) => option.value}
          keyboardShouldPersistTaps="handled"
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
