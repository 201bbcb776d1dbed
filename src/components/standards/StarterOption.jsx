import { View } from "react-native";
import { formatCount } from "../../lib/format";
import { styles } from "../../styles/components/standards/StarterOption.styles";
import Field from "../forms/Field";
import OptionRow from "../forms/OptionRow";

/** Offers the starter checklist of `requirements` that an outline has. */
export default function StarterOption({ requirements, isSelected, onChange }) {
  const [example] = requirements;
  return (
    <Field label="No list of your own?" hint={`For example, ${example.code}: “${example.text}”`}>
      <View style={styles.box}>
        <OptionRow
          role="checkbox"
          option={{
            label: "Add the starter checklist",
            description: `${formatCount(requirements.length, "requirement")}, each with its real code and what to show in plain words. A starter, not the official text.`,
          }}
          isSelected={isSelected}
          onPress={() => onChange(!isSelected)}
        />
      </View>
    </Field>
  );
}
