const { addFeedback, createTrainingSession, markAttendance } = require("../stack/trainingSetup");

// People are keys of PEOPLE. `absent` is marked after the feedback is given.
const HOSPITAL_TRAINING = [
  {
    topic: "Fire safety and evacuation",
    trainerName: "Station Officer R. Menon",
    inDays: 3,
    hour: 11,
    durationMin: 90,
    invited: ["owner", "member", "pharmacist", "engineer"],
  },
  {
    topic: "Handling high-risk medicines",
    trainerName: "Joseph Mathew",
    inDays: 17,
    hour: 15,
    durationMin: 60,
    invited: ["member", "consultant"],
  },
  {
    topic: "Hand hygiene refresher",
    trainerName: "Arjun Rao",
    inDays: -1,
    hour: 9,
    durationMin: 30,
    invited: ["owner", "member", "pharmacist", "engineer"],
    present: ["member", "pharmacist"],
    preTestPct: 62,
  },
  {
    topic: "Spill response",
    trainerName: "Meera Shah",
    inDays: -9,
    hour: 14,
    durationMin: 45,
    invited: ["member", "pharmacist", "engineer"],
    present: ["member", "pharmacist"],
    absent: ["engineer"],
    preTestPct: 40,
    postTestPct: 75,
    effectivenessNote: "Both found the spill kit unaided in the follow-up drill.",
    feedback: {
      member: { rating: 5, comment: "The hands-on part was the most useful." },
      pharmacist: { rating: 4, comment: "Please repeat it for the night shift." },
    },
  },
  {
    topic: "Sorting biomedical waste",
    trainerName: "Dr Sunita Kulkarni",
    inDays: -40,
    hour: 16,
    durationMin: 120,
    invited: ["member", "pharmacist", "engineer"],
    present: ["owner", "member", "pharmacist", "engineer"],
    absent: ["member"],
    preTestPct: 70,
    postTestPct: 64,
    effectivenessNote: "The slides showed the old bin colours. Repeat with the new chart.",
    feedback: {
      member: { rating: 4 },
      engineer: { rating: 2, comment: "The colours didn't match the bins on our floor." },
      owner: { rating: 3, comment: "Needs a walk round the wards." },
    },
  },
];

const LAB_TRAINING = [
  {
    topic: "Pipetting technique",
    trainerName: "Kavita Deshmukh",
    inDays: 6,
    hour: 10,
    durationMin: 60,
    invited: ["technician", "consultant"],
  },
];

async function loadTraining(demoSessions, { accounts, owner, orgId }) {
  for (const { invited, present = [], absent = [], feedback = {}, ...values } of demoSessions) {
    const invitedIds = invited.map((person) => accounts[person].id);
    const { id } = await createTrainingSession(owner, orgId, { ...values, invitedIds });
    for (const person of present) await markAttendance(owner, id, accounts[person].id, true);
    for (const [person, entry] of Object.entries(feedback)) {
      await addFeedback(accounts[person], id, entry);
    }
    for (const person of absent) await markAttendance(owner, id, accounts[person].id, false);
  }
}

module.exports = { HOSPITAL_TRAINING, LAB_TRAINING, loadTraining };
