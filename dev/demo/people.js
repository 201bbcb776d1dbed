const DEMO_PASSWORD = "tickmark-demo";

const PEOPLE = {
  owner: { email: "owner@example.com", displayName: "Meera Nair" },
  consultant: { email: "consultant@example.com", displayName: "Arjun Rao" },
  auditor: { email: "auditor@example.com", displayName: "Farah Siddiqui" },
  member: { email: "member@example.com", displayName: "Priya Sharma" },
  pharmacist: { email: "pharmacist@example.com", displayName: "Joseph Mathew" },
  engineer: { email: "engineer@example.com", displayName: "विक्रम सिंह चौहान" },
  labOwner: { email: "lab-owner@example.com", displayName: "Kavita Deshmukh" },
  technician: { email: "technician@example.com", displayName: "Imran Qureshi" },
};

module.exports = { DEMO_PASSWORD, PEOPLE };
