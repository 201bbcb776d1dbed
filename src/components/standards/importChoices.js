// Labels for the sheet and column choices in the server's preview of a file.

const CHAPTER_SOURCES = [
  {
    value: "headings",
    label: "Main headings",
    description: "The top-level heading rows between the requirements",
    summary: "chapters from the main headings",
  },
  {
    value: "subheadings",
    label: "Subheadings",
    description: "The nearest heading row above each requirement",
    summary: "chapters from the subheadings",
  },
  {
    value: "none",
    label: "Match by code",
    description: "The chapter that the code starts with, or else General",
    summary: "chapters matched by code",
  },
];

export function getColumnOptions({ columns }) {
  return columns.map(({ letter, header, sample }) => ({
    value: letter,
    code: `Column ${letter}`,
    label: header || sample,
    description: header ? sample : undefined,
  }));
}

export const getChapterOptions = (preview) => [...CHAPTER_SOURCES, ...getColumnOptions(preview)];

export function describeChoices({ sheetNames, sheetName, codeColumn, textColumn, chapterColumn }) {
  const source = CHAPTER_SOURCES.find(({ value }) => value === chapterColumn);
  const chapters = source?.summary ?? `chapter in ${chapterColumn}`;
  const columns = `Code in column ${codeColumn}, text in ${textColumn}, ${chapters}`;
  if (sheetNames.length < 2) return columns;
  return `Sheet ${sheetNames.indexOf(sheetName) + 1} of ${sheetNames.length}: ${sheetName}\n${columns}`;
}
