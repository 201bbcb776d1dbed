import PickerField from "../forms/PickerField";

/** The value of `chapterId` that leaves the choice of chapter to each requirement's code. */
export const MATCH_BY_CODE = "";

export const MATCH_BY_CODE_OPTION = {
  value: MATCH_BY_CODE,
  label: "Match by code",
  description: "The chapter that the code starts with, or else General",
};

/** Picks one of `chapters` for the `chapterId` of a form's `control`. Renders nothing without any. */
export default function ChapterField({ control, chapters, firstOption = MATCH_BY_CODE_OPTION }) {
  if (chapters.length === 0) return null;
  const options = chapters.map(({ id, code, title }) => ({
    value: id,
    label: title,
    code: code || undefined,
  }));
  return (
    <PickerField
      control={control}
      name="chapterId"
      label="Chapter"
      options={firstOption ? [firstOption, ...options] : options}
      searchPlaceholder="Find a chapter"
    />
  );
}
