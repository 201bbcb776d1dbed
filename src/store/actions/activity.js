export function createActivityActions({ engine }) {
  const { store, api } = engine;
  return {
    /** Needs a connection. A `cursor` of null asks for the newest entries. */
    loadActivityPage: (cursor) =>
      api.organisations.getActivity(store.getState().orgId, cursor ?? undefined),
  };
}
