// The wording of these standards is copyrighted, so the outlines hold only codes and short titles.
import STANDARD_OUTLINES from "./standardOutlines.json";

export const STANDARD_TEMPLATES = ["NABH", "ISO", "CAP", "NAAC", "custom"];

/** Returns the `{template, code, title, version, chapters}` outlines of `template`. Custom has none. */
export function getOutlines(template) {
  return STANDARD_OUTLINES.filter((outline) => outline.template === template);
}
