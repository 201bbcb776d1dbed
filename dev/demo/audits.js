const MANAGERS = ["owner", "consultant", "auditor"];
const EVERYONE = [...MANAGERS, "member", "pharmacist", "engineer"];

// A meeting's `day` counts from its audit's first day, and one with `minutes` is done. A finding's
// `task` is accepted if it has a `rootCause`. `gaps` maps a requirement's code to its note.
const CLOSED_AUDIT = {
  title: "Medication safety audit",
  standardCodes: ["NABH"],
  leadAuditor: "consultant",
  startInDays: -24,
  dayCount: 2,
  isClosed: true,
  conclusion:
    "The areas audited follow their procedures in most respects. The corrective tasks must be accepted before the assessment, and the next audit should check that they have held.",
  meetings: {
    pre_audit: {
      day: -7,
      hour: 11,
      attendees: MANAGERS,
      minutes: "Pharmacy and wards 1 to 3 are in scope.",
    },
    internal: {
      day: -2,
      hour: 15,
      attendees: ["owner", "pharmacist"],
      minutes: "Joseph will have the registers ready.",
    },
    opening: {
      day: 0,
      hour: 9,
      attendees: EVERYONE,
      minutes: "Schedule agreed. No ward asked for a change.",
    },
    closing: {
      day: 1,
      hour: 16,
      attendees: EVERYONE,
      agenda: "1. Findings\n2. Owners and due dates",
      minutes: "Both findings were agreed. Joseph corrects the narcotics register this week.",
    },
  },
  conformingCodes: ["MOM.1.a", "MOM.1.b"],
  gaps: { "MOM.2.a": "Four night issues have one signature.", "MOM.3.a": "" },
  findings: [
    {
      code: "MOM.2.a",
      severity: "major",
      description: "Four narcotic issues on night shifts carry only one signature.",
      task: {
        title: "Name a second signatory for every night shift",
        assignee: "pharmacist",
        rootCause: "The night rota had one authorised signatory, so nobody could countersign.",
      },
    },
    {
      code: "MOM.3.a",
      severity: "observation",
      description: "Near-expiry stock would be easier to spot with coloured labels.",
    },
  ],
};

const RUNNING_AUDIT = {
  title: "Quarterly internal audit",
  standardCodes: ["NABH"],
  leadAuditor: "auditor",
  startInDays: -3,
  dayCount: 5,
  meetings: {
    pre_audit: {
      day: -3,
      hour: 10,
      attendees: MANAGERS,
      minutes: "All chapters are in scope. Farah walks the wards.",
    },
    internal: {
      day: -1,
      hour: 15,
      attendees: ["owner", "consultant", "member", "engineer"],
      minutes: "Each ward names one escort.",
    },
    opening: {
      day: 0,
      hour: 9,
      attendees: EVERYONE,
      minutes: "Findings are shared at the end of each day.",
    },
    closing: {
      day: 4,
      hour: 16,
      attendees: EVERYONE,
      agenda: "1. Findings\n2. Corrective tasks\n3. Date of the next audit",
    },
  },
  conformingCodes: [
    "AAC.1.a",
    "AAC.1.b",
    "AAC.2.a",
    "COP.1.a",
    "COP.2.a",
    "MOM.1.b",
    "MOM.2.a",
    "IPC.1.a",
  ],
  gaps: {
    "AAC.2.b": "Two of five summaries had no phone number.",
    "MOM.1.a": "The Ward 2 log stops on the 28th.",
    "FMS.1.a": "",
  },
  findings: [
    {
      code: "MOM.1.a",
      severity: "major",
      description: "No fridge readings on Ward 2 for 11 days.",
    },
    {
      code: "FMS.1.a",
      severity: "minor",
      description: "Night staff missed the last fire drill.",
      task: { title: "Hold a fire drill for the night shift", assignee: "member", dueInDays: 1 },
    },
  ],
};

const HOSPITAL_AUDITS = [
  CLOSED_AUDIT,
  RUNNING_AUDIT,
  {
    title: "Mock assessment",
    standardCodes: ["NABH", "GREEN"],
    leadAuditor: "consultant",
    startInDays: 45,
    meetings: { pre_audit: { day: -14, hour: 11, attendees: MANAGERS } },
  },
];

const LAB_AUDITS = [{ title: "First gap assessment", leadAuditor: "consultant", startInDays: 9 }];

module.exports = { HOSPITAL_AUDITS, LAB_AUDITS };
