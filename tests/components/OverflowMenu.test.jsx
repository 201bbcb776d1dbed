import { screen } from "@testing-library/react-native";

import OverflowMenu from "../../src/components/OverflowMenu";
import { mockBackButton } from "../support/backButton";
import { pressButton } from "../support/interactions";
import { renderInScreen } from "./renderInScreen";

async function renderOpenMenu() {
  const pressBackButton = mockBackButton();
  await renderInScreen(<OverflowMenu items={[{ label: "Edit task", onPress: jest.fn() }]} />);
  await pressButton("More options");
  return { pressBackButton };
}

test("Android's back button closes the menu and leaves the screen open", async () => {
  const { pressBackButton } = await renderOpenMenu();
  await pressBackButton();
  expect(screen.queryByText("Edit task")).toBeNull();
  expect(screen.getByRole("button", { name: "More options" })).toBeOnTheScreen();
});

test("Android's back button leaves the screen once the menu is closed", async () => {
  const { pressBackButton } = await renderOpenMenu();
  await pressBackButton();
  await pressBackButton();
  expect(screen.getByText("Previous screen")).toBeOnTheScreen();
});
