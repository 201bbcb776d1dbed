import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { styles } from "../../styles/components/standards/StandardActionBar.styles";
import BottomBar from "../BottomBar";
import Button from "../Button";
import IconButton from "../IconButton";

/** The two ways to add requirements to the standard with `standardId`. */
export default function StandardActionBar({ standardId }) {
  const navigation = useNavigation();
  return (
    <BottomBar>
      <View style={styles.row}>
        <IconButton
          icon="plus"
          label="Add requirement"
          isOutlined
          onPress={() => navigation.navigate("RequirementForm", { standardId })}
        />
        <Button
          label="Import requirements"
          icon="file-import-outline"
          onPress={() => navigation.navigate("ImportRequirements", { standardId })}
          style={styles.mainButton}
        />
      </View>
    </BottomBar>
  );
}
