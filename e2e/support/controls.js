// Locators by role and accessible name. The screens below the top one stay in the page, hidden.

export const getButton = (scope, name) => scope.getByRole("button", { name, exact: true });

/** A card or row, whose accessible name is all of its text. */
export const getRow = (scope, text) => scope.getByRole("button", { name: text });

export const getText = (scope, text) =>
  scope.getByText(text, { exact: true }).filter({ visible: true });

export const getProgressRing = (scope, percent) =>
  scope.getByRole("img", { name: `${percent}% compliant`, exact: true });

export const fillField = (scope, name, value) =>
  scope.getByRole("textbox", { name, exact: true }).fill(value);

export const chooseOption = (scope, name) => scope.getByRole("radio", { name }).click();
