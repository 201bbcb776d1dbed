/**
 * Returns a function that gives the lower-case text of an item's `getFields(item)`. Items are
 * immutable, so each text is built once and not on every keystroke.
 */
export function createSearchTextGetter(getFields) {
  const textByItem = new WeakMap();
  return (item) => {
    let text = textByItem.get(item);
    if (text === undefined) {
      text = getFields(item).join(" ").toLowerCase();
      textByItem.set(item, text);
    }
    return text;
  };
}

/** Returns the `items` whose `getSearchText(item)` has every word of `query`, in any order. */
export function filterByQuery(items, query, getSearchText) {
  const terms = query.toLowerCase().split(/\s+/).filter(Boolean);
  return terms.reduce(
    (matches, term) => matches.filter((item) => getSearchText(item).includes(term)),
    items,
  );
}
