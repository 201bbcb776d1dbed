const ZERO_WIDTH_SPACE = "\u200b";
// The mean width of a bold character of the system font, as a fraction of the font size.
const CHARACTER_WIDTH_RATIO = 0.58;

// A combining mark, such as a Devanagari vowel sign, adds little or no width.
function estimateWordWidth(word, fontSize) {
  return word.replace(/\p{M}/gu, "").length * fontSize * CHARACTER_WIDTH_RATIO;
}

/**
 * Lets each word of `text` that is wider than `maxWidth`, such as an email address or a file name,
 * wrap at its punctuation instead of at an arbitrary character.
 */
export function addBreakPoints(text, { fontSize, maxWidth }) {
  return text.replace(/\S+/g, (word) =>
    estimateWordWidth(word, fontSize) > maxWidth
      ? word.replace(/[@._-](?=.)/g, `$&${ZERO_WIDTH_SPACE}`)
      : word,
  );
}

/** Estimates the narrowest column that shows `text` without breaking a word. */
export function estimateMinWidth(text, fontSize) {
  const words = text.split(/[\s\u200b]/);
  return Math.max(...words.map((word) => estimateWordWidth(word, fontSize)));
}
