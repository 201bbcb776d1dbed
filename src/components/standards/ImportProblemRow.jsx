import { View } from "react-native";
import { isLayoutRow } from "../../domain/importPlan";
import { MAX_CODE_LENGTH, MAX_TEXT_LENGTH, MAX_TITLE_LENGTH } from "../../domain/limits";
import { formatCount } from "../../lib/format";
import { styles } from "../../styles/components/standards/ImportProblemRow.styles";
import { tones } from "../../styles/theme";
import AppText from "../AppText";
import CardRow from "../CardRow";
import Icon from "../Icon";

// A native text view lays out all of its text, even when it shows one line.
const MAX_EXCERPT_LENGTH = 200;

// A spreadsheet stores the code 1.10 as the number 1.1.
const getTrailingZeroHint = (code) =>
  /^\d+\.\d$/.test(code)
    ? ` If it should be ${code}0, format the code column as Text and type it again.`
    : "";

const FORMATTER_BY_TYPE = {
  missing_separator: () => "has no | or tab after a code, so it is left out.",
  missing_code: () => "has no code, so it is left out.",
  missing_text: (code) => `has the code ${code} but no text, so it is left out.`,
  code_too_long: () =>
    `has a code of more than ${formatCount(MAX_CODE_LENGTH, "character")}, so it is left out.`,
  text_too_long: () =>
    `has a text of more than ${formatCount(MAX_TEXT_LENGTH, "character")}, so it is left out.`,
  chapter_too_long: () =>
    `has a chapter name of more than ${formatCount(MAX_TITLE_LENGTH, "character")}, so it is left out.`,
  code_is_date: (code) =>
    `has the date ${code} as its code, so it is left out. Format the code column as Text and type the code again.`,
  formula_error: () => "has a formula with an error or no result, so it is left out.",
  lost_characters: () =>
    "has letters that were lost in saving, so it is left out. Save the original as .xlsx or CSV UTF-8.",
  extra_fields: () =>
    "has more columns than the others, so it is left out. Put quotation marks around its text.",
  title: () => "is above the column names.",
  heading: () => "is a heading.",
  table_header: () => "has the column names.",
  table_divider: () => "is a table's dividing line.",
  outside_table: () => "is outside the tables.",
  repeated_code: (code) => `repeats the code ${code}. Both are kept.${getTrailingZeroHint(code)}`,
  code_in_other_chapter: (code) => `has the code ${code}, as another chapter does. Both are kept.`,
};

/** One problem of a pasted list or a file, or one warning of planImport. */
export default function ImportProblemRow({ problem, isFirst, isLast }) {
  const { rowNumber, type, code, line } = problem;
  return (
    <CardRow isFirst={isFirst} isLast={isLast} style={styles.row}>
      {!isLayoutRow(problem) && <Icon name="alert-outline" size={20} color={tones.warning.text} />}
      <View style={styles.text}>
        <AppText>
          <AppText variant="row">{`Row ${rowNumber}`}</AppText>
          {` ${FORMATTER_BY_TYPE[type](code)}`}
        </AppText>
        {line ? (
          <AppText variant="secondary" numberOfLines={1}>
            {line.slice(0, MAX_EXCERPT_LENGTH)}
          </AppText>
        ) : null}
      </View>
    </CardRow>
  );
}
