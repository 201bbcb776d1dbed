import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useActions } from "../../store/hooks";
import Header from "../Header";
import { useAsyncAction } from "../hooks/useAsyncAction";
import DeleteDialog from "./DeleteDialog";
import NotApplicableDialog from "./NotApplicableDialog";

/** The header of a requirement's screen and, with `canEdit`, its menu. */
export default function RequirementHeader({ title, requirement, canEdit }) {
  const { id: requirementId, standardId, code, applicable } = requirement;
  const navigation = useNavigation();
  const { updateRequirement, deleteRequirement } = useActions();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);
  const [markApplicable] = useAsyncAction(
    () => updateRequirement(requirementId, { applicable: true }),
    { successMessage: `${code} counts towards compliance again.` },
  );

  const menuItems = [
    {
      label: "Edit requirement",
      icon: "pencil-outline",
      onPress: () => navigation.navigate("RequirementForm", { standardId, requirementId }),
    },
    {
      label: applicable ? "Mark not applicable" : "Edit reason",
      icon: applicable ? "minus-circle-outline" : "comment-edit-outline",
      onPress: () => setOpenDialog("notApplicable"),
    },
    !applicable && { label: "Mark applicable", icon: "restore", onPress: markApplicable },
    {
      label: "Delete requirement",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => setOpenDialog("delete"),
    },
  ];
  return (
    <>
      <Header title={title} menuItems={canEdit ? menuItems : []} />
      {openDialog === "notApplicable" && (
        <NotApplicableDialog requirement={requirement} onDismiss={closeDialog} />
      )}
      {openDialog === "delete" && (
        <DeleteDialog
          name={code}
          subject="the requirement"
          requirements={[requirement]}
          onDelete={async () => {
            await deleteRequirement(requirementId);
            navigation.goBack();
          }}
          onDismiss={closeDialog}
        />
      )}
    </>
  );
}
