import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { useSessionState } from "../../store/hooks";
import { selectLinkedRequirements } from "../../store/selectors/taskDetail";
import { styles } from "../../styles/components/tasks/LinkedRequirements.styles";
import AppText from "../AppText";
import Button from "../Button";
import CardRow from "../CardRow";
import Icon from "../Icon";

const COLLAPSED_ROW_COUNT = 3;

/** Links to the requirements of `task`. A text that the task's title already contains is omitted. */
export default function LinkedRequirements({ task: { requirementIds, title } }) {
  const navigation = useNavigation();
  const requirements = useSessionState((state) => selectLinkedRequirements(state, requirementIds));
  const [isExpanded, setIsExpanded] = useState(false);
  if (requirements.length === 0) return null;

  const rows = isExpanded ? requirements : requirements.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <View>
      {rows.map(({ id, code, text, standardName }, index) => (
        <CardRow
          key={id}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          onPress={() => navigation.navigate("RequirementDetail", { requirementId: id })}
          style={styles.row}
        >
          <View style={styles.text}>
            <AppText variant="label">{`${code} · ${standardName}`}</AppText>
            {!title.includes(text) && <AppText numberOfLines={3}>{text}</AppText>}
          </View>
          <Icon name="chevron-right" />
        </CardRow>
      ))}
      {rows.length < requirements.length && (
        <Button
          variant="link"
          label={`Show all ${requirements.length} requirements`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}
