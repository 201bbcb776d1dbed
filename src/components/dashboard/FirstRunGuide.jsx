import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import SectionHeader from "../SectionHeader";
import GuideStepRow from "./GuideStepRow";

const CONTENT_BY_STEP_ID = {
  standard: {
    title: "Add a standard",
    subtitle: "NABH, ISO, CAP, NAAC or your own",
    actionLabel: "Add standard",
  },
  requirements: {
    title: "Add your standard's requirements",
    subtitle: "From a spreadsheet or a pasted list",
    actionLabel: "Import requirements",
  },
  invite: {
    title: "Invite your team",
    subtitle: "Someone else reviews each task",
    actionLabel: "Invite people",
  },
  task: {
    title: "Assign the first task",
    subtitle: "Accepted evidence moves your score",
    actionLabel: "Assign tasks",
  },
};

/** Returns the `[routeName, params]` of a step, given the dashboard's `standards`. */
function getStepRoute(stepId, standards) {
  if (stepId === "standard") return ["StandardForm"];
  if (stepId === "requirements") return ["ImportRequirements", { standardId: standards[0].id }];
  if (stepId === "invite") return ["InviteForm"];
  // A task changes the score only when it is linked, so tasks start from a standard's requirements.
  const standard = standards.find(({ applicableCount }) => applicableCount > 0);
  return standard
    ? ["StandardDetail", { standardId: standard.id, isAssigning: true }]
    : ["TaskForm"];
}

/** The `steps` of selectGuideSteps. The first one that is not done has the button. */
export default function FirstRunGuide({ steps, standards }) {
  const navigation = useNavigation();
  const currentIndex = steps.findIndex(({ isDone }) => !isDone);
  const doneCount = steps.filter(({ isDone }) => isDone).length;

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
            onPress={() => navigation.navigate(...getStepRoute(id, standards))}
          />
        ))}
      </View>
    </>
  );
}
