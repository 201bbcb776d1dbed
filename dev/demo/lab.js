const { LAB_AUDITS } = require("./audits");

const { LAB_TRAINING } = require("./training");

// The wording of every requirement is invented; none is taken from the published standard.
const LAB = {
  name: "City Lab",
  sector: "lab",
  owner: "labOwner",
  roles: { consultant: "consultant", technician: "member" },
  invites: [
    { email: "owner@example.com", role: "auditor" },
    { email: "auditor@example.com", role: "auditor" },
  ],
  training: LAB_TRAINING,
  standards: [
    {
      template: "ISO",
      code: "ISO 15189",
      title: "Medical laboratories",
      version: "2022",
      chapters: [
        {
          code: "4",
          title: "General requirements",
          requirements: {
            4.1: "Staff declare conflicts of interest every year.",
            4.2: "Only named staff can open patient results.",
          },
        },
        {
          code: "6",
          title: "Resource requirements",
          requirements: {
            6.1: "Each technician is assessed on each bench every year.",
            6.2: "Pipettes and balances have current calibration certificates.",
            6.3: "A new reagent lot is compared with the last before use.",
          },
        },
        {
          code: "7",
          title: "Process requirements",
          requirements: {
            7.1: "Rejected samples are logged with a reason.",
            7.2: "Controls run at two levels before patient samples.",
            7.3: "Critical results reach the clinician within 15 minutes.",
          },
        },
        {
          code: "8",
          title: "Management system requirements",
          requirements: {
            8.1: "Only current procedures are kept at the bench.",
            8.2: "Management reviews the quality indicators twice a year.",
          },
        },
      ],
    },
  ],
  notApplicableReasons: {},
  audits: LAB_AUDITS,
  tasks: [
    {
      title: "Collect this year's declarations",
      recurrence: "yearly",
      codes: ["4.1"],
      assignee: "labOwner",
      status: "accepted",
      dueInDays: -35,
    },
    {
      title: "Review who can open results",
      codes: ["4.2"],
      assignee: "labOwner",
      status: "accepted",
      dueInDays: -20,
    },
    {
      title: "Assess the haematology bench",
      codes: ["6.1"],
      assignee: "consultant",
      status: "accepted",
      dueInDays: -11,
    },
    {
      title: "Calibrate the pipettes",
      codes: ["6.2"],
      assignee: "technician",
      status: "accepted",
      dueInDays: -8,
      files: ["Calibration certificate.pdf"],
    },
    {
      title: "Verify the new glucose reagent lot",
      codes: ["6.3"],
      assignee: "technician",
      status: "submitted",
      dueInDays: 4,
      files: ["Lot comparison.png"],
    },
    {
      title: "Summarise rejected samples",
      codes: ["7.1"],
      assignee: "technician",
      status: "accepted",
      dueInDays: -14,
    },
    {
      title: "File the daily control charts",
      recurrence: "weekly",
      codes: ["7.2"],
      assignee: "technician",
      status: "accepted",
      dueInDays: -3,
    },
    {
      title: "Audit critical result calls",
      codes: ["7.3"],
      assignee: "technician",
      status: "in_progress",
      dueInDays: -1,
      priority: "high",
    },
    {
      title: "Withdraw superseded procedures",
      codes: ["8.1"],
      assignee: "consultant",
      status: "accepted",
      dueInDays: -17,
    },
    {
      title: "Prepare the management review",
      codes: ["8.2"],
      assignee: "consultant",
      status: "open",
      dueInDays: 20,
    },
  ],
};

module.exports = { LAB };
