import { View } from "react-native";
import { formatCount } from "../../lib/format";
import CardRow from "../CardRow";
import Field from "../forms/Field";
import ChapterTitle from "./ChapterTitle";

/** The `chapters` that a template adds. */
export default function OutlinePreview({ chapters, hasStarter }) {
  return (
    <Field
      label={`Starts with ${formatCount(chapters.length, "chapter")}`}
      hint={
        hasStarter
          ? "Check the starter against your own copy of the standard before an audit."
          : "The wording is copyrighted, so you import the requirements from your own copy next."
      }
    >
      <View>
        {chapters.map((chapter, index) => (
          <CardRow key={chapter.code} isFirst={index === 0} isLast={index === chapters.length - 1}>
            <ChapterTitle chapter={chapter} />
          </CardRow>
        ))}
      </View>
    </Field>
  );
}
