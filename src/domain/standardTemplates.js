// The wording of these standards is copyrighted, so the outlines hold only codes and short titles.
import STANDARD_OUTLINES from "./standardOutlines.json";
// The real code of each clause or key indicator, with a sentence of our own on what to show.
import STARTER_CHECKLISTS from "./starterChecklists.json";

export const STANDARD_TEMPLATES = ["NABH", "ISO", "CAP", "NAAC", "custom"];

/** Returns the `{template, code, title, version, chapters}` outlines of `template`. Custom has none. */
export function getOutlines(template) {
  return STANDARD_OUTLINES.filter((outline) => outline.template === template);
}

/** Returns the `{code, text}` requirements of the starter checklist for `outline`, or null. */
export function getStarterRequirements(outline) {
  return STARTER_CHECKLISTS[outline?.code] ?? null;
}
