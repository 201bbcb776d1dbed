import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { styles } from "../../styles/components/standards/StandardActionBar.styles";
import BottomBar from "../BottomBar";
import Button from "../Button";

/**
 * The two ways to add requirements to the standard with `standardId`. With `onAssign`, assigning
 * tasks is the main action.
 */
export default function StandardActionBar({ standardId, onAssign }) {
  const navigation = useNavigation();
  const openImport = () => navigation.navigate("ImportRequirements", { standardId });
  return (
    <BottomBar>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label="Add"
          accessibilityLabel="Add requirement"
          onPress={() => navigation.navigate("RequirementForm", { standardId })}
        />
        {onAssign ? (
          <>
            <Button
              variant="secondary"
              label="Import"
              accessibilityLabel="Import requirements"
              onPress={openImport}
            />
            <Button
              label="Assign tasks"
              icon="account-check-outline"
              onPress={onAssign}
              style={styles.mainButton}
            />
          </>
        ) : (
          <Button
            label="Import requirements"
            icon="file-import-outline"
            onPress={openImport}
            style={styles.mainButton}
          />
        )}
      </View>
    </BottomBar>
  );
}
