import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";

import Button from "../../src/components/Button";
import { useAsyncAction } from "../../src/components/hooks/useAsyncAction";
import ToastSpacer from "../../src/components/ToastSpacer";
import { AppError } from "../../src/lib/AppError";
import { getAnnouncements } from "../support/announcements";
import { pressButton } from "../support/interactions";
import { renderInScreen } from "./renderInScreen";

function ActionButton({ action }) {
  const [run, isRunning] = useAsyncAction(action, { successMessage: "Invite sent." });
  return <Button label="Send" isBusy={isRunning} onPress={run} />;
}

async function runAction(action) {
  await renderInScreen(<ActionButton action={action} />);
  await pressButton("Send");
}

test("announces a toast to screen readers", async () => {
  await runAction(async () => {});
  await screen.findByText("Invite sent.");
  expect(getAnnouncements()).toContain("Invite sent.");
});

test("shows a failed action's error as a toast", async () => {
  await runAction(() => Promise.reject(new AppError("network_error")));
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test("marks the button busy while the action runs", async () => {
  await runAction(() => new Promise(() => {}));
  expect(screen.getByRole("button", { name: "Send" })).toBeBusy();
});

test("reserves a toast's height in the screen's layout", async () => {
  await renderInScreen(
    <>
      <ActionButton action={async () => {}} />
      <ToastSpacer footerHeight={72} />
    </>,
  );
  await pressButton("Send");
  fireEvent(await screen.findByText("Invite sent."), "layout", {
    nativeEvent: { layout: { height: 56 } },
  });
  expect(screen.UNSAFE_getByType(ToastSpacer).findByType("View")).toHaveStyle({ height: 64 });
});

test("shows a toast at the top while the keyboard covers the bottom", async () => {
  await renderInScreen(<ActionButton action={async () => {}} />);
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 500 } }));
  await pressButton("Send");
  await screen.findByText("Invite sent.");
  expect(screen.UNSAFE_getByProps({ placement: "top", open: true })).toBeDefined();
});
