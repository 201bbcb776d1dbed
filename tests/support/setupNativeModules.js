import { format } from "node:util";

import { act, configure } from "@testing-library/react-native";
import { AccessibilityInfo, NativeModules } from "react-native";

// The first render of a screen loads its modules lazily, which can exceed the 1 s default.
configure({ asyncUtilTimeout: 10_000 });

// React reads the clock and captures a stack for each element. The preset's clock is a mock that
// records every call, and Jest's stacks have 100 frames; both slow every render.
performance.now = Date.now;
Error.stackTraceLimit = 10;

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// The jestSetup of FlashList 2.0.2 replaces FlashList with an export that does not exist.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const viewportLayout = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => viewportLayout,
    measureFirstChildLayout: () => viewportLayout,
    measureItemLayout: () => ({ ...viewportLayout, height: 44 }),
  };
});

// FlashList and the toasts set state in an animation frame, after the act() scope that caused it.
const requestFrame = globalThis.requestAnimationFrame;
globalThis.requestAnimationFrame = (callback) =>
  requestFrame((timestamp) =>
    act(() => {
      callback(timestamp);
    }),
  );

// An icon whose font is not loaded sets state after the test's act() scope has ended.
jest.mock("expo-font", () => ({
  ...jest.requireActual("expo-font"),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// Animation frames would set state after the test's act() scope has ended.
beforeEach(() => {
  // Under reduced motion, bars and rings reach their value without any frame.
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(true);
  // The preset ends a native animation on a timer, and tabs and their badges then set state.
  NativeModules.NativeAnimatedModule.startAnimatingNode.mockImplementation(() => {});
});

// react-native-toast-notifications imports React Native's deprecated SafeAreaView.
const printWarning = console.warn;
console.warn = (...values) => {
  if (!format(...values).startsWith("SafeAreaView has been deprecated")) printWarning(...values);
};
