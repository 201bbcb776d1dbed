import { getFeedbackError, RATINGS } from "../../../../src/domain/training";
import { selectOwnParticipation } from "../../../../src/store/selectors/training";

const pickUserIds = ({ random, records }) =>
  [...records.members.keys()].filter(() => random.hasChance(75));

export const trainingOperations = [
  {
    weight: 3,
    run: (context) =>
      context.actions.createTrainingSession({
        topic: context.createText(),
        trainerName: "Meera Shah",
        date: "2099-01-08T08:30:00Z",
        durationMin: 45,
        invitedIds: pickUserIds(context),
      }),
  },
  {
    weight: 4,
    collection: "trainingSessions",
    run(context, { id }) {
      const { actions, random, createText } = context;
      const values = random.pick([
        { topic: createText() },
        { date: random.pick(["2020-01-01T09:00:00Z", "2099-06-01T09:00:00Z"]) },
        { invitedIds: pickUserIds(context) },
        { preTestPct: random.pick([null, 0, 40]), effectivenessNote: createText() },
      ]);
      return actions.updateTrainingSession(id, values);
    },
  },
  {
    weight: 1,
    collection: "trainingSessions",
    run: ({ actions }, { id }) => actions.deleteTrainingSession(id),
  },
  {
    weight: 6,
    collection: "trainingSessions",
    run: ({ actions, random, records }, { id }) =>
      actions.markAttendance(
        id,
        random.pick([...records.members.keys()]),
        random.pick([true, true, false, null]),
      ),
  },
  {
    weight: 4,
    collection: "trainingSessions",
    run: ({ actions }, { id }) => actions.markAllPresent(id),
  },
  {
    weight: 6,
    collection: "trainingSessions",
    isTarget: ({ id }, { state }) => getFeedbackError(selectOwnParticipation(state, id)) === null,
    run: ({ actions, random, createText }, { id }) =>
      actions.addFeedback(id, { rating: random.pick(RATINGS), comment: createText() }),
  },
];
