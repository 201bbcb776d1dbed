import { addMember, createOrganisation } from "../../dev/stack/apiSetup";

/** A second organisation, "Apex Castings", with the same people and roles. Usable as a `team`. */
export async function seedSecondClient(team) {
  const organisation = await createOrganisation(team.owner, { name: "Apex Castings" });
  for (const role of ["consultant", "auditor", "member"]) {
    await addMember(team.owner, organisation.id, team[role], role);
  }
  return { ...team, organisation, orgId: organisation.id };
}
