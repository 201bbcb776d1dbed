/** Returns `text`, cut to `maxLength` code points and an ellipsis if it is longer. */
export function truncateText(text, maxLength) {
  const codePoints = Array.from(text);
  return codePoints.length > maxLength ? `${codePoints.slice(0, maxLength).join("")}…` : text;
}
