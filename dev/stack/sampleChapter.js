/** A chapter for createStandard. Each requirement is worth 25%. */
const SAMPLE_CHAPTER = {
  code: "1",
  title: "Equipment",
  requirements: [
    { code: "1.1", text: "Pipettes are calibrated every year." },
    { code: "1.2", text: "Fridge temperatures are logged daily." },
    { code: "1.3", text: "Balances are checked before use." },
    { code: "1.4", text: "Faulty equipment is labelled." },
  ],
};

module.exports = { SAMPLE_CHAPTER };
