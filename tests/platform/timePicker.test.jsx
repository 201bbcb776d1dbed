import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Platform, TurboModuleRegistry } from "react-native";

// The library's JavaScript runs unchanged; only its native modules are replaced.
const nativeDialog = { open: jest.fn(), dismiss: jest.fn(async () => true) };
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, "getEnforcing")
  .mockImplementation((name) => (/Picker/.test(name) ? nativeDialog : getEnforcing(name)));

const { default: TimeDialog } = require("../../src/components/forms/TimeDialog");
const { timePicker } = require("../../src/platform/timePicker");
const { ServicesContext } = require("../../src/store/hooks");

const SERVICES = { timePicker };
const onSelect = jest.fn();
const onDismiss = jest.fn();

const replaceTime = (timestamp, hours, minutes) => new Date(timestamp).setHours(hours, minutes);
const getTime = (timestamp) => new Date(timestamp).toTimeString().slice(0, 5);

beforeEach(() => jest.clearAllMocks());

function defineIosTests() {
  beforeEach(() => render(<timePicker.InlinePicker time="14:05" onChange={onSelect} />));

  test("the wheel starts at the given time", () => {
    expect(screen.root.props).toMatchObject({ mode: "time", displayIOS: "spinner" });
    expect(getTime(screen.root.props.date)).toBe("14:05");
  });

  test("turning the wheel reports the time as HH:mm", () => {
    const timestamp = replaceTime(screen.root.props.date, 7, 30);
    fireEvent(screen.root, "change", { nativeEvent: { timestamp } });
    expect(onSelect).toHaveBeenCalledWith("07:30");
  });
}

function defineAndroidTests() {
  const createElement = () => (
    <ServicesContext value={SERVICES}>
      <TimeDialog initialTime="14:05" onSelect={onSelect} onDismiss={() => onDismiss()} />
    </ServicesContext>
  );

  async function renderDialog(getResult) {
    nativeDialog.open.mockImplementation(getResult);
    render(createElement());
    await act(async () => {});
  }

  test("the system dialog starts at the given time and opens once across renders", async () => {
    await renderDialog(() => new Promise(() => {}));
    screen.rerender(createElement());
    expect(nativeDialog.open.mock.calls.map(([{ value }]) => getTime(value))).toEqual(["14:05"]);
  });

  test("OK reports the time as HH:mm", async () => {
    await renderDialog(async ({ value }) => ({
      action: "timeSetAction",
      timestamp: replaceTime(value, 7, 30),
    }));
    expect(onSelect).toHaveBeenCalledWith("07:30");
  });

  test.each([
    ["Cancel", async () => ({ action: "dismissedAction" })],
    ["a native error", () => Promise.reject(new Error("E_NO_ACTIVITY"))],
  ])("%s dismisses without a time", async (name, getResult) => {
    await renderDialog(getResult);
    expect(onDismiss).toHaveBeenCalled();
    expect(onSelect).not.toHaveBeenCalled();
  });

  test("unmounting closes the system dialog", async () => {
    await renderDialog(() => new Promise(() => {}));
    screen.unmount();
    expect(nativeDialog.dismiss).toHaveBeenCalled();
  });
}

describe(
  `on ${Platform.OS}`,
  Platform.select({ ios: defineIosTests, android: defineAndroidTests }),
);
