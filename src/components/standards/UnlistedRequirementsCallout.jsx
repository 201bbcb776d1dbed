import { formatCount } from "../../lib/format";
import Callout from "../Callout";

const MAX_CODE_COUNT = 30;

/** Names the `requirements` that an import does not list, such as those that an edition dropped. */
export default function UnlistedRequirementsCallout({ requirements }) {
  const codes = requirements.slice(0, MAX_CODE_COUNT).map(({ code }) => code);
  const remainingCount = requirements.length - codes.length;
  const remainder = remainingCount > 0 ? ` and ${remainingCount.toLocaleString("en")} more` : "";
  return (
    <Callout
      tone="neutral"
      title={`${formatCount(requirements.length, "requirement isn't", "requirements aren't")} in this list`}
      message={`An import deletes nothing. Delete any that a new edition has dropped: ${codes.join(", ")}${remainder}.`}
    />
  );
}
