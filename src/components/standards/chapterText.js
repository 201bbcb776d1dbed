/** "MOM Management of medication", or the title alone for a chapter without a code. */
export const formatChapterName = ({ code, title }) => `${code} ${title}`.trim();
