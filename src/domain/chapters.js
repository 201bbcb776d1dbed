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
