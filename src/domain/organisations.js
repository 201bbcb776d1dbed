export const SECTORS = [
  "healthcare",
  "lab",
  "education",
  "manufacturing",
  "IT",
  "corporate",
  "other",
];
