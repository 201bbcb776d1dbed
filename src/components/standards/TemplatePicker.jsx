import { View } from "react-native";
import { STANDARD_TEMPLATES, getOutlines } from "../../domain/standardTemplates";
import { styles } from "../../styles/components/standards/TemplatePicker.styles";
import ChoiceChip from "../ChoiceChip";
import Field from "../forms/Field";
import OptionRow from "../forms/OptionRow";

/** Chooses a `template` and one `outline` of it. `onChange(template, outline)` gets both. */
export default function TemplatePicker({ template, outline, onChange }) {
  const outlines = getOutlines(template);
  return (
    <>
      <Field label="Template">
        <View role="radiogroup" aria-label="Template" style={styles.templates}>
          {STANDARD_TEMPLATES.map((option) => (
            <ChoiceChip
              key={option}
              label={option === "custom" ? "Custom" : option}
              isSelected={option === template}
              onPress={() => option !== template && onChange(option, getOutlines(option)[0])}
            />
          ))}
        </View>
      </Field>
      {outlines.length > 1 && (
        <View role="radiogroup" aria-label={`${template} standard`} style={styles.outlines}>
          {outlines.map((option) => (
            <OptionRow
              key={option.code}
              option={{ label: option.code, description: option.title }}
              isSelected={option === outline}
              onPress={() => onChange(template, option)}
            />
          ))}
        </View>
      )}
    </>
  );
}
