/**
 * Splits `lines` into texts of at most `maxLength` characters, each made of whole lines. A line
 * that is longer than `maxLength` becomes a text of its own.
 */
export function joinIntoParts(lines, maxLength) {
  const parts = [];
  let length = 0;
  for (const line of lines) {
    if (parts.length === 0 || length + line.length > maxLength) {
      parts.push([]);
      length = 0;
    }
    parts.at(-1).push(line);
    length += line.length + 1;
  }
  return parts.map((partLines) => partLines.join("\n"));
}
