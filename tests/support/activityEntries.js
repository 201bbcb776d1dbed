/** Builds an entry of GET /orgs/{id}/activity. `values` maps a field to [oldValue, newValue]. */
export function createEntry(activityType, recordType, recordLabel, values = {}, fields = {}) {
  return {
    id: 1,
    activityType,
    recordType,
    recordId: "record-id",
    recordLabel,
    parentLabel: null,
    changes: Object.entries(values).map(([field, [oldValue, newValue]]) => ({
      field,
      oldValue,
      newValue,
    })),
    labelById: {},
    byUserId: "author-id",
    byUserName: "Meera Nair",
    at: new Date().toISOString(),
    clientTime: null,
    ...fields,
  };
}
