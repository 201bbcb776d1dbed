import { addMember } from "../../../../dev/stack/apiSetup";
import { ROLES } from "../../../../src/domain/permissions";

// Editors can perform the most operations, so they are chosen more often.
const WEIGHTED_ROLES = [...ROLES, "owner", "consultant"];

// `owner` has no device and keeps its role, so the last-Owner rule never refuses these.

export const membershipOperations = [
  {
    weight: 2,
    isServerSide: true,
    run: ({ owner, orgId, device, random }) =>
      owner.request("PATCH", `/orgs/${orgId}/members/${device.account.id}`, {
        role: random.pick(WEIGHTED_ROLES),
      }),
  },
  {
    weight: 1,
    isServerSide: true,
    async run({ owner, orgId, device, actions, random }) {
      await owner.request("DELETE", `/orgs/${orgId}/members/${device.account.id}`);
      await device.runUntilKilled(actions.syncNow());
      await addMember(owner, orgId, device.account, random.pick(WEIGHTED_ROLES));
    },
  },
];
