import { formatCount } from "../../lib/format";

/** "MOM Management of medication", or the title alone for a chapter without a code. */
export const formatChapterName = ({ code, title }) => `${code} ${title}`.trim();

export function describeChapterContents(requirementCount) {
  if (requirementCount === 0) return "the empty chapter";
  return `the chapter and its ${formatCount(requirementCount, "requirement")}`;
}
