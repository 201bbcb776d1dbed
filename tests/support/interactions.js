import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { waitUntilIdle } from "./startApp";

// Each function resolves once the app has reacted, requests to the fake API included.

function runInteraction(fire) {
  return act(async () => {
    fire();
    await waitUntilIdle();
  });
}

export function pressControl(role, name) {
  const control = screen.getByRole(role, { name });
  return runInteraction(() => fireEvent.press(control));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export function openTab(name) {
  // React Navigation gives a tab the role "button" on iOS.
  return pressControl(Platform.select({ ios: "button", default: "tab" }), name);
}

export function longPressButton(name) {
  const button = screen.getByRole("button", { name });
  return runInteraction(() => fireEvent(button, "longPress"));
}

export function enterText(label, text) {
  const input = screen.getByLabelText(label);
  return runInteraction(() => fireEvent.changeText(input, text));
}

export async function chooseMenuItem(menuLabel, itemName) {
  await pressButton(menuLabel);
  await pressControl("menuitem", itemName);
}
