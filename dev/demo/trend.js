const { addDays, format } = require("date-fns");

const { getRequester } = require("../stack/apiSetup");
const { DEMO_PASSWORD, PEOPLE } = require("./people");

// How many fewer requirements were compliant than today, by the number of days ago.
const SHORTFALL_BY_DAYS_AGO = { 30: 6, 26: 5, 21: 5, 17: 3, 13: 4, 9: 2, 4: 1 };

/**
 * Gives each demo organisation a past. The API has no route for that, so
 * `insertSnapshots(orgId, snapshots)` writes to the storage behind it.
 */
async function loadDemoTrend(stack, insertSnapshots) {
  const credentials = { email: PEOPLE.consultant.email, password: DEMO_PASSWORD };
  const { token } = await getRequester(stack)("POST", "/auth/login", credentials);
  const organisations = await getRequester(stack, token)("GET", "/orgs");
  for (const { id, compliantCount, applicableCount } of organisations) {
    const snapshots = Object.entries(SHORTFALL_BY_DAYS_AGO).map(([daysAgo, shortfall]) => ({
      date: format(addDays(Date.now(), -Number(daysAgo)), "yyyy-MM-dd"),
      compliantCount: Math.max(compliantCount - shortfall, 0),
      applicableCount,
    }));
    await insertSnapshots(id, snapshots);
  }
}

module.exports = { loadDemoTrend };
