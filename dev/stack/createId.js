/** A version 4 UUID for test and demo data. It uses no crypto API, since Hermes has none. */
function createId() {
  return "xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx".replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );
}

module.exports = { createId };
