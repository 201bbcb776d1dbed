const APPEARANCE_BY_PATTERN = [
  [/^image\//, { icon: "image", tone: "info" }],
  [/pdf$/, { icon: "file-pdf-box", tone: "danger" }],
  [/excel|spreadsheet/, { icon: "file-excel", tone: "success" }],
  [/powerpoint|presentation/, { icon: "file-powerpoint", tone: "accent" }],
  [/word/, { icon: "file-word", tone: "info" }],
];

/** Returns the IconTile props for a file of `mimeType`. */
export function getFileAppearance(mimeType) {
  const match = APPEARANCE_BY_PATTERN.find(([pattern]) => pattern.test(mimeType));
  return match?.[1] ?? { icon: "file", tone: "neutral" };
}

/** Android cannot decode TIFF, so that format goes to the system's viewer. */
export function isDisplayableImage(mimeType) {
  return mimeType.startsWith("image/") && mimeType !== "image/tiff";
}
