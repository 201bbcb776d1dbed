import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { View } from "react-native";
import { formatCount, formatPercent, formatStandardName } from "../../lib/format";
import { useActions, useSessionState } from "../../store/hooks";
import { selectStandardProgress } from "../../store/selectors/progress";
import {
  selectStandardChapters,
  selectStandardRequirements,
} from "../../store/selectors/requirements";
import { styles } from "../../styles/components/standards/StandardHeader.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors } from "../../styles/theme";
import AppText from "../AppText";
import Header from "../Header";
import { useReportActions } from "../reports/useReportActions";
import ComplianceBar from "./ComplianceBar";
import DeleteDialog from "./DeleteDialog";
import { formatCompliance } from "./progressText";

const DETAIL_PROPS = {
  variant: "secondary",
  color: colors.onNavySecondary,
  numberOfLines: 2,
  maxFontSizeMultiplier: FIXED_AREA_MAX_FONT_SCALE,
};

/** A standard's name and progress and, with `canEdit`, its menu, which may offer `onAddStarter`. */
export default function StandardHeader({ standard, canEdit, onAddStarter }) {
  const { id: standardId, code, title, version } = standard;
  const navigation = useNavigation();
  const { deleteStandard } = useActions();
  const progress = useSessionState(selectStandardProgress).find(({ id }) => id === standardId);
  const chapters = useSessionState((state) => selectStandardChapters(state, standardId));
  const requirements = useSessionState((state) => selectStandardRequirements(state, standardId));
  const [isDeleting, setIsDeleting] = useState(false);
  const actions = useReportActions({ text: "Reports", label: "Reports" }, () =>
    navigation.navigate("StandardReports", { standardId }),
  );

  const menuItems = [
    {
      label: "Import requirements",
      icon: "file-import-outline",
      onPress: () => navigation.navigate("ImportRequirements", { standardId }),
    },
    onAddStarter && {
      label: "Add starter checklist",
      icon: "format-list-checks",
      onPress: onAddStarter,
    },
    {
      label: "Add requirement",
      icon: "playlist-plus",
      onPress: () => navigation.navigate("RequirementForm", { standardId }),
    },
    {
      label: "Add chapter",
      icon: "folder-plus-outline",
      onPress: () => navigation.navigate("ChapterForm", { standardId }),
    },
    {
      label: "Edit standard",
      icon: "pencil-outline",
      onPress: () => navigation.navigate("StandardForm", { standardId }),
    },
    {
      label: "Copy standard",
      icon: "content-copy",
      onPress: () => navigation.navigate("CopyStandard", { standardId }),
    },
    {
      label: "Delete standard",
      icon: "trash-can-outline",
      isDestructive: true,
      onPress: () => setIsDeleting(true),
    },
  ];
  const contents = `${formatCount(chapters.length, "chapter")} and ${formatCount(requirements.length, "requirement")}`;

  return (
    <Header title={code} actions={actions} menuItems={canEdit ? menuItems : []}>
      <View style={styles.figures}>
        <AppText
          variant="display"
          color={colors.accent}
          maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
        >
          {formatPercent(progress.percent)}
        </AppText>
        <View style={styles.details}>
          <AppText {...DETAIL_PROPS} variant="label" color={colors.onNavy}>
            {formatCompliance(progress)}
          </AppText>
          <AppText {...DETAIL_PROPS}>{[title, version].filter(Boolean).join(" · ")}</AppText>
        </View>
      </View>
      <ComplianceBar progress={progress} isOnHeader />
      {isDeleting && (
        <DeleteDialog
          name={formatStandardName(standard)}
          subject={requirements.length > 0 ? `“${title}” with its ${contents}` : `“${title}”`}
          requirements={requirements}
          onDelete={async () => {
            await deleteStandard(standardId);
            navigation.goBack();
          }}
          onDismiss={() => setIsDeleting(false)}
        />
      )}
    </Header>
  );
}
