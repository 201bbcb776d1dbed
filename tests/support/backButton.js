import { act } from "@testing-library/react-native";
import { BackHandler } from "react-native";

/**
 * Call before rendering. Returns a function that presses Android's back button: it calls the
 * handlers, newest first, until one returns true.
 */
export function mockBackButton() {
  const handlers = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((eventName, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  return () => act(async () => [...handlers].reverse().some((handler) => handler()));
}
