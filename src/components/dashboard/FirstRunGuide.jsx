import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import SectionHeader from "../SectionHeader";
import GuideStepRow from "./GuideStepRow";

const CONTENT_BY_STEP_ID = {
  standard: {
    title: "Add a standard",
    subtitle: "NABH, ISO, CAP, NAAC or your own",
    actionLabel: "Add standard",
    routeName: "StandardForm",
  },
  requirements: {
    title: "Add your standard's requirements",
    subtitle: "From a spreadsheet or a pasted list",
    actionLabel: "Import requirements",
    routeName: "ImportRequirements",
  },
  invite: {
    title: "Invite your team",
    subtitle: "Someone else reviews each task",
    actionLabel: "Invite someone",
    routeName: "InviteForm",
  },
  task: {
    title: "Assign the first task",
    subtitle: "Accepted evidence moves your score",
    actionLabel: "New task",
    routeName: "TaskForm",
  },
};

/** The `steps` of selectGuideSteps. The first one that is not done has the button. */
export default function FirstRunGuide({ steps, firstStandardId }) {
  const navigation = useNavigation();
  const currentIndex = steps.findIndex(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  function openStep(id) {
    const params = id === "requirements" ? { standardId: firstStandardId } : undefined;
    navigation.navigate(CONTENT_BY_STEP_ID[id].routeName, params);
  }

  return (
    <>
      <SectionHeader title="Get started" detail={`${doneCount} of ${steps.length} done`} />
      <View>
        {steps.map(({ id, isDone }, index) => (
          <GuideStepRow
            key={id}
            content={CONTENT_BY_STEP_ID[id]}
            stepNumber={index + 1}
            isDone={isDone}
            isCurrent={index === currentIndex}
            isLast={index === steps.length - 1}
            onPress={() => openStep(id)}
          />
        ))}
      </View>
    </>
  );
}
