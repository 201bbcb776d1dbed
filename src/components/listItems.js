/** Turns `records` into List items of `type` that together draw one card. */
export function createCardItems(type, records, getId = (record) => record.id) {
  return records.map((record, index) => ({
    id: `${type}/${getId(record)}`,
    type,
    record,
    isFirst: index === 0,
    isLast: index === records.length - 1,
  }));
}

/** Returns an item of type "heading" and then the card of `records`, or nothing without records. */
export function createSectionItems(type, title, records) {
  if (records.length === 0) return [];
  const heading = { id: type, type: "heading", title, count: records.length };
  return [heading, ...createCardItems(type, records)];
}
