/** Receives the requirements that no other chapter matches. It has no `id` until it is created. */
export const GENERAL_CHAPTER = { code: "", title: "General" };

const ONE_TOKEN_PATTERN = /^(\p{N}+|[\p{L}\p{M}]+)$/u;

/** A prefix must not end inside a number or a word: 4 prefixes 4.1 and 4a, but not 40.1. */
function hasCodePrefix(code, prefix) {
  if (prefix === "" || !code.startsWith(prefix)) return false;
  if (code === prefix) return true;
  return !ONE_TOKEN_PATTERN.test(code.slice(prefix.length - 1, prefix.length + 1));
}

/**
 * Returns a function from a requirement's code to its chapter: the one with `chosenChapterId`, else
 * the one whose code is the longest prefix (ignoring case), else "General".
 */
export function createChapterResolver(chapters, chosenChapterId) {
  const chosenChapter = chapters.find(({ id }) => id === chosenChapterId);
  if (chosenChapter) return () => chosenChapter;

  const generalChapter =
    chapters.find(({ title }) => title.toUpperCase() === GENERAL_CHAPTER.title.toUpperCase()) ??
    GENERAL_CHAPTER;
  const candidates = chapters
    .map((chapter) => ({ chapter, prefix: chapter.code.toUpperCase() }))
    .sort((first, second) => second.prefix.length - first.prefix.length);

  return (code) => {
    const upperCaseCode = code.toUpperCase();
    const match = candidates.find(({ prefix }) => hasCodePrefix(upperCaseCode, prefix));
    return match?.chapter ?? generalChapter;
  };
}

const LABEL_PREFIX_PATTERN = /^(chapter|section|clause|criterion|part) (?=\d)/i;
const CODED_LABEL_PATTERN = /^([A-Z]{0,4}\d[\d.]{0,8}?|[A-Z]{1,5})([.:)]| [-–—:])? (.+)$/i;

const toKey = (text) => text.toUpperCase();

/** Splits "V2: Login" or "MOM Medication" into a code and a title, but not "5 moments of hygiene". */
function parseChapterLabel(label, requirementCode) {
  const name = label.replace(LABEL_PREFIX_PATTERN, "");
  const [, code = "", punctuation, title] = name.match(CODED_LABEL_PATTERN) ?? [];
  const hasCode =
    hasCodePrefix(toKey(requirementCode), toKey(code)) || (punctuation && code === toKey(code));
  return hasCode ? { code, title } : { code: "", title: label };
}

function findNamedChapter(chapters, { code, title }) {
  if (code === "") {
    return chapters.find((chapter) =>
      [chapter.title, chapter.code].map(toKey).includes(toKey(title)),
    );
  }
  const sameCodeChapters = chapters.filter((chapter) => toKey(chapter.code) === toKey(code));
  return (
    sameCodeChapters.find((chapter) => toKey(chapter.title) === toKey(title)) ?? sameCodeChapters[0]
  );
}

function mentionsChapter(label, { code, title }) {
  const key = toKey(label);
  return code !== "" && (key.split(/[\s():]+/).includes(toKey(code)) || key.includes(toKey(title)));
}

/**
 * Returns a function from an imported row (`{code, chapter?}`) to its chapter. A row whose file
 * names a chapter goes to the one of `chapters` with that code or title, or else to a new one, which
 * has no `id`. Any other row, and every row with a `chosenChapterId`, follows createChapterResolver.
 */
export function createRowChapterResolver(chapters, chosenChapterId) {
  const resolveByCode = createChapterResolver(chapters, chosenChapterId);
  const chapterByLabel = new Map();

  function resolveLabel(label, code) {
    const namedChapter = parseChapterLabel(label, code);
    const prefixChapter = resolveByCode(code);
    return (
      findNamedChapter(chapters, namedChapter) ??
      (mentionsChapter(label, prefixChapter) && !namedChapter.code ? prefixChapter : namedChapter)
    );
  }

  return ({ code, chapter: label }) => {
    if (!label || chosenChapterId) return resolveByCode(code);
    const key = toKey(label);
    if (!chapterByLabel.has(key)) chapterByLabel.set(key, resolveLabel(label, code));
    return chapterByLabel.get(key);
  };
}
