import { createSearchTextGetter, filterByQuery } from "../../domain/search";
import { ROLE_LABELS } from "../../lib/labels";
import { createSectionItems } from "../listItems";

const getSearchText = createSearchTextGetter(({ displayName, email, invitedEmail, role }) => [
  displayName,
  email ?? invitedEmail,
  ROLE_LABELS[role],
]);

/** Returns the List items of the Members screen, for the records that match `query`. */
export function createMemberItems({ formerAssignees, invites, members }, query) {
  const createSection = (type, title, records) =>
    createSectionItems(type, title, filterByQuery(records, query, getSearchText));
  return [
    ...createSection("formerAssignee", "Needs a new assignee", formerAssignees),
    ...createSection("invite", "Pending invites", invites),
    ...createSection("member", "People", members),
  ];
}
