import { openTab, pressButton } from "../../support/interactions";
import { renderApp } from "../../support/renderApp";
import { seedTeam } from "../../support/seed";
import { seedAudit } from "../../support/seedAudit";

/**
 * Seeds a team and an audit with `auditOptions`, runs `seedRecords({team, audit, requirementId})`, and
 * opens the audit as `role`. A Member, who has no Audits tab, opens it from the Dashboard.
 */
export async function renderAudit({ role = "auditor", seedRecords, ...auditOptions } = {}) {
  const team = await seedTeam();
  const audit = await seedAudit(team, auditOptions);
  const seeded = { team, audit, requirementId: audit.requirements[0]?.id };
  await seedRecords?.(seeded);
  const app = await renderApp(team, { role });
  if (role !== "member") await openTab("Audits");
  await pressButton(/Q1 internal audit/);
  const listServerRecords = (name) => [...team.api.getRecords(team.orgId)[name].values()];
  return { ...app, ...seeded, listServerRecords };
}
