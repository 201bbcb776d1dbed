import { auditOperations } from "./audits";
import { deviceOperations } from "./device";
import { membershipOperations } from "./membership";
import { standardOperations } from "./standards";
import { taskOperations } from "./tasks";
import { trainingOperations } from "./training";

/**
 * One thing that a user, the network or the system does. To cover another area, add a file of
 * operations here: the checks in ../invariants.js apply to every collection and mutation type.
 *
 * @typedef {object} Operation
 * @property {number} weight The relative frequency.
 * @property {string} [collection] `run` gets a random record of it, and is skipped without one.
 * @property {(record, context) => boolean} [isTarget] Narrows the choice of that record.
 * @property {boolean} [isServerSide] Runs to its end even if the app is killed meanwhile.
 * @property {(context, record) => unknown} run See `runStep` in ../simulation.js for `context`.
 *   It may reject with an AppError: the app refused the input locally.
 */

/** @type {Operation[]} */
export const OPERATIONS = [
  ...deviceOperations,
  ...membershipOperations,
  ...standardOperations,
  ...taskOperations,
  ...auditOperations,
  ...trainingOperations,
];
