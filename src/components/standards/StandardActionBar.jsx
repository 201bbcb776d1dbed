import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { styles } from "../../styles/components/standards/StandardActionBar.styles";
import BottomBar from "../BottomBar";
import Button from "../Button";
import IconButton from "../IconButton";

/**
 * The two ways to add requirements to the standard with `standardId`. With `onAssign`, assigning
 * tasks is the main action.
 */
export default function StandardActionBar({ standardId, onAssign }) {
  const navigation = useNavigation();
  const importProps = {
    label: "Import requirements",
    icon: "file-import-outline",
    onPress: () => navigation.navigate("ImportRequirements", { standardId }),
  };
  return (
    <BottomBar>
      <View style={styles.row}>
        <IconButton
          icon="plus"
          label="Add requirement"
          isOutlined
          onPress={() => navigation.navigate("RequirementForm", { standardId })}
        />
        {onAssign ? (
          <>
            <IconButton {...importProps} isOutlined />
            <Button
              label="Assign tasks"
              icon="account-check-outline"
              onPress={onAssign}
              style={styles.mainButton}
            />
          </>
        ) : (
          <Button {...importProps} style={styles.mainButton} />
        )}
      </View>
    </BottomBar>
  );
}
