import { addFeedback, createTrainingSession, markAttendance } from "../../dev/stack/trainingSetup";
import { openTab, pressButton } from "./interactions";
import { renderApp } from "./renderApp";
import { seedTeam } from "./seed";

/**
 * "Spill response", yesterday, with the Member and the Auditor invited. `ratings` and `presence` are
 * keyed by role; the marks of `presence` come after the feedback.
 */
export async function seedSession(team, { presence = {}, ratings = {}, ...values } = {}) {
  const { owner, orgId, member, auditor } = team;
  const invitedIds = [member.id, auditor.id];
  const session = await createTrainingSession(owner, orgId, { inDays: -1, invitedIds, ...values });
  for (const [role, rating] of Object.entries(ratings)) {
    await markAttendance(owner, session.id, team[role].id, true);
    await addFeedback(team[role], session.id, { rating, comment: `From the ${role}` });
  }
  for (const [role, present] of Object.entries(presence)) {
    await markAttendance(owner, session.id, team[role].id, present);
  }
  return session;
}

export async function renderTrainingTab(team, role) {
  const app = await renderApp(team, { role });
  await openTab("Training");
  return app;
}

/** Seeds a team and a session with `sessionOptions`, and renders that session's screen as `role`. */
export async function renderTrainingDetail({ role = "owner", ...sessionOptions } = {}) {
  const team = await seedTeam();
  const session = await seedSession(team, sessionOptions);
  const app = await renderTrainingTab(team, role);
  await pressButton(/Spill response/);
  const listServerRecords = (name) => [...team.api.getRecords(team.orgId)[name].values()];
  return { ...app, team, session, listServerRecords };
}
