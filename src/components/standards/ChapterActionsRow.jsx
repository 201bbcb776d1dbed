import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { styles } from "../../styles/components/standards/ChapterActionsRow.styles";
import Button from "../Button";
import CardRow from "../CardRow";
import OverflowMenu from "../OverflowMenu";

/** The editing actions of an expanded `chapter`. */
export default function ChapterActionsRow({ chapter, onDelete }) {
  const navigation = useNavigation();
  const openForm = (routeName) =>
    navigation.navigate(routeName, { standardId: chapter.standardId, chapterId: chapter.id });
  const menuItems = [
    {
      label: "Paste into chapter",
      icon: "content-paste",
      onPress: () => openForm("ImportRequirements"),
    },
    { label: "Edit chapter", icon: "pencil-outline", onPress: () => openForm("ChapterForm") },
    { label: "Delete chapter", icon: "trash-can-outline", isDestructive: true, onPress: onDelete },
  ];
  return (
    <CardRow style={styles.row}>
      <Button
        variant="link"
        icon="plus"
        label="Add requirement"
        accessibilityLabel={`Add requirement to ${chapter.title}`}
        onPress={() => openForm("RequirementForm")}
        style={styles.button}
      />
      <View style={styles.menu}>
        <OverflowMenu label={`Options for ${chapter.title}`} items={menuItems} />
      </View>
    </CardRow>
  );
}
