import { MAX_TITLE_LENGTH } from "./limits";
// The wording of these standards is copyrighted, so the outlines hold only codes and short titles.
import STANDARD_OUTLINES from "./standardOutlines.json";
// The real code of each clause or key indicator, with a sentence of our own on what to show.
import STARTER_CHECKLISTS from "./starterChecklists.json";

const STARTER_TITLE_PREFIX = "Starter checklist: ";

export const STANDARD_TEMPLATES = ["NABH", "ISO", "CAP", "NAAC", "custom"];

/** Returns the `{template, code, title, version, chapters}` outlines of `template`. Custom has none. */
export function getOutlines(template) {
  return STANDARD_OUTLINES.filter((outline) => outline.template === template);
}

/** Returns the `{code, text}` requirements of the starter checklist for `outline`, or null. */
export function getStarterRequirements(outline) {
  return STARTER_CHECKLISTS[outline?.code] ?? null;
}

/** Prefixes `title`, unless that exceeds its limit, so that a starter is not taken as official. */
export function getStarterTitle(title) {
  const starterTitle = title.startsWith(STARTER_TITLE_PREFIX)
    ? title
    : STARTER_TITLE_PREFIX + title;
  return starterTitle.length <= MAX_TITLE_LENGTH ? starterTitle : title;
}

/** Returns `title` without the starter's prefix once none of `requirements` has a starter's text. */
export function removeStaleStarterPrefix(title, requirements) {
  if (!title.startsWith(STARTER_TITLE_PREFIX)) return title;
  const starterTexts = new Set(
    Object.values(STARTER_CHECKLISTS).flatMap((entries) => entries.map(({ text }) => text)),
  );
  const hasStarterText = requirements.some(({ text }) => starterTexts.has(text));
  return hasStarterText ? title : title.slice(STARTER_TITLE_PREFIX.length);
}

/**
 * Returns the starter checklist that `standard` can still get, as `{outline, missingRequirements}`.
 * Returns null without one, or once `requirements` has as many entries as the checklist.
 */
export function findStarter(standard, requirements) {
  // The user can edit both fields, so either identifies the outline.
  const outlines = getOutlines(standard.template);
  const outline =
    outlines.find(({ code }) => code === standard.code) ??
    outlines.find(({ title }) => standard.title.endsWith(title));
  const starterRequirements = getStarterRequirements(outline);
  if (!starterRequirements || requirements.length >= starterRequirements.length) return null;

  const existingCodes = new Set(requirements.map(({ code }) => code));
  const missingRequirements = starterRequirements.filter(({ code }) => !existingCodes.has(code));
  return { outline, missingRequirements };
}
