import { useController } from "react-hook-form";
import { View } from "react-native";
import { ROLES } from "../../domain/permissions";
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "../../lib/labels";
import { styles } from "../../styles/components/members/RoleField.styles";
import Field from "../forms/Field";
import OptionRow from "../forms/OptionRow";

const ROLES_BY_ASCENDING_RIGHTS = [...ROLES].reverse();

/** The roles with their descriptions, for the field "role" of a form's `control`. */
export default function RoleField({ control }) {
  const { field, fieldState } = useController({ control, name: "role" });
  return (
    <Field label="Role" error={fieldState.error?.message}>
      <View role="radiogroup" aria-label="Role" style={styles.options}>
        {ROLES_BY_ASCENDING_RIGHTS.map((role) => (
          <OptionRow
            key={role}
            option={{ label: ROLE_LABELS[role], description: ROLE_DESCRIPTIONS[role] }}
            isSelected={role === field.value}
            onPress={() => field.onChange(role)}
          />
        ))}
      </View>
    </Field>
  );
}
