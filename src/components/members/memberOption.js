import { ROLE_LABELS } from "../../lib/labels";

/** Returns a member as an option of a PickerField. */
export function createMemberOption({ userId, displayName, role, email }) {
  return {
    value: userId,
    label: displayName,
    avatarName: displayName,
    description: [ROLE_LABELS[role], email].filter(Boolean).join(" · "),
  };
}
