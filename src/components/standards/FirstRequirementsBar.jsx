import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { styles } from "../../styles/components/standards/FirstRequirementsBar.styles";
import BottomBar from "../BottomBar";
import Button from "../Button";

/** The two ways to add requirements to the empty standard with `standardId`. */
export default function FirstRequirementsBar({ standardId }) {
  const navigation = useNavigation();
  return (
    <BottomBar>
      <View style={styles.row}>
        <Button
          variant="secondary"
          label="Add one"
          accessibilityLabel="Add one requirement"
          onPress={() => navigation.navigate("RequirementForm", { standardId })}
          style={styles.button}
        />
        <Button
          label="Import requirements"
          onPress={() => navigation.navigate("ImportRequirements", { standardId })}
          style={styles.mainButton}
        />
      </View>
    </BottomBar>
  );
}
