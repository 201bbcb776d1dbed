import { useState } from "react";
import { getErrorMessage } from "../../lib/errorMessages";
import { useActions, useServices } from "../../store/hooks";
import { styles } from "../../styles/components/tasks/EvidencePicker.styles";
import Button from "../Button";
import ButtonRow from "../ButtonRow";
import Callout from "../Callout";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useAsyncAction } from "../hooks/useAsyncAction";

const SOURCES = [
  { source: "camera", label: "Camera", icon: "camera-outline" },
  { source: "photos", label: "Photos", icon: "image-outline" },
  { source: "files", label: "Files", icon: "file-outline" },
];

const DENIAL_TITLES = {
  camera: "Tickmark can't use the camera",
  photos: "Tickmark can't see your photos",
};

const NO_OUTCOME = { source: null, isDenied: false, refusals: [] };

const formatRefusalTitle = (fileName) => `${fileName} wasn't added`;

function formatAnnouncement({ source, isDenied, refusals }) {
  if (isDenied) return DENIAL_TITLES[source];
  return refusals
    .map(({ fileName, error }) => `${formatRefusalTitle(fileName)}. ${getErrorMessage(error)}`)
    .join(" ");
}

/** The buttons that add evidence to the task `taskId`, under the errors of the last pick. */
export default function EvidencePicker({ taskId }) {
  const { pickers } = useServices();
  const { pickEvidence } = useActions();
  const [outcome, setOutcome] = useState(NO_OUTCOME);
  const [pickFiles, isPicking] = useAsyncAction(async (source) => {
    setOutcome({ ...NO_OUTCOME, source });
    setOutcome({ source, ...(await pickEvidence(taskId, source)) });
  });
  const [openSettings] = useAsyncAction(() => pickers.openSystemSettings());

  // A screen reader's focus stays on the button, which follows the errors.
  useAnnouncement(formatAnnouncement(outcome));

  return (
    <>
      {outcome.isDenied && (
        <Callout
          icon="lock-outline"
          title={DENIAL_TITLES[outcome.source]}
          message="Allow access in your phone's Settings. You can still add evidence with Files."
          action={{ label: "Open Settings", onPress: () => openSettings() }}
        />
      )}
      {outcome.refusals.map(({ fileName, error }, index) => (
        <Callout
          key={index}
          tone="danger"
          icon="file-alert-outline"
          title={formatRefusalTitle(fileName)}
          message={getErrorMessage(error)}
        />
      ))}
      <ButtonRow>
        {SOURCES.map(({ source, label, icon }) => (
          <Button
            key={source}
            variant="secondary"
            label={label}
            icon={icon}
            isBusy={isPicking && outcome.source === source}
            onPress={() => pickFiles(source)}
            style={styles.button}
          />
        ))}
      </ButtonRow>
    </>
  );
}
