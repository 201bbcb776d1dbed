import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useActions } from "../../store/hooks";
import Header from "../Header";
import DeleteDialog from "./DeleteDialog";

/** The header of a requirement's screen and, with `canEdit`, its menu. */
export default function RequirementHeader({ title, requirement, canEdit, onMarkNotApplicable }) {
  const { id: requirementId, standardId, code, applicable } = requirement;
  const navigation = useNavigation();
  const { deleteRequirement } = useActions();
  const [isDeleting, setIsDeleting] = useState(false);

  const menuItems = [
    {
      label: "Edit requirement",
      icon: "pencil-outline",
      onPress: () => navigation.navigate("RequirementForm", { standardId, requirementId }),
    },
    applicable && {
      label: "Mark not applicable",
      icon: "minus-circle-outline",
      onPress: onMarkNotApplicable,
    },
    {
      label: "Delete requirement",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];
  return (
    <>
      <Header title={title} menuItems={canEdit ? menuItems : []} />
      {isDeleting && (
        <DeleteDialog
          name={code}
          subject="the requirement"
          requirements={[requirement]}
          onDelete={async () => {
            await deleteRequirement(requirementId);
            navigation.goBack();
          }}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </>
  );
}
