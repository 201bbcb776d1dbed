// Takes the organisation's lock, as every writer of the change log must.
const INSERT_STATEMENT = `
  WITH organisation AS (SELECT id FROM organisations WHERE id = $1 FOR NO KEY UPDATE)
  INSERT INTO progress_snapshots (id, org_id, date, compliant_count, applicable_count)
  SELECT gen_random_uuid(), organisation.id, snapshot.*
  FROM organisation, json_to_recordset($2)
    AS snapshot (date date, "compliantCount" integer, "applicableCount" integer)
  ON CONFLICT (org_id, date) DO NOTHING`;

/** Stores `snapshots`, each {date, compliantCount, applicableCount}, with `runQuery(text, values)`. */
function insertSnapshots(runQuery, orgId, snapshots) {
  return runQuery(INSERT_STATEMENT, [orgId, JSON.stringify(snapshots)]);
}

module.exports = { insertSnapshots };
