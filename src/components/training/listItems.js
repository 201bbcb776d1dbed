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

export const getItemType = (item) => item.type;
