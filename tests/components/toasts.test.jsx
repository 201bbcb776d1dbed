import { act, fireEvent, screen } from "@testing-library/react-native";
import { DeviceEventEmitter } from "react-native";
import { createStore } from "zustand/vanilla";

import Button from "../../src/components/Button";
import { useAsyncAction } from "../../src/components/hooks/useAsyncAction";
import NoticeHost from "../../src/components/NoticeHost";
import ToastSpacer from "../../src/components/ToastSpacer";
import { AppError } from "../../src/lib/AppError";
import { SessionContext } from "../../src/store/hooks";
import { getAnnouncements } from "../support/announcements";
import { pressButton } from "../support/interactions";
import { renderInScreen } from "./renderInScreen";

function ActionButton({ action }) {
  const [runAction, isRunning] = useAsyncAction(action, { successMessage: "Invite sent." });
  return <Button label="Send" isBusy={isRunning} onPress={runAction} />;
}

async function pressActionButton(action) {
  await renderInScreen(<ActionButton action={action} />);
  await pressButton("Send");
}

test("announces a toast to screen readers", async () => {
  await pressActionButton(async () => {});
  await screen.findByText("Invite sent.");
  expect(getAnnouncements()).toContain("Invite sent.");
});

test("shows a failed action's error as a toast", async () => {
  await pressActionButton(() => Promise.reject(new AppError("network_error")));
  expect(await screen.findByText(/needs a connection/)).toBeOnTheScreen();
});

test("does not repeat a message that is still visible", async () => {
  await pressActionButton(async () => {});
  await screen.findByText("Invite sent.");
  await pressButton("Send");
  // The library adds a toast in the next animation frame.
  await act(() => new Promise(requestAnimationFrame));
  expect(screen.getAllByText("Invite sent.")).toHaveLength(1);
});

test("marks the button busy while the action runs", async () => {
  await pressActionButton(() => new Promise(() => {}));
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

test("shows the two oldest of several notices", async () => {
  const notices = [1, 2, 3].map((id) => ({ id, message: `Notice ${id}` }));
  const session = { store: createStore(() => ({ notices })), actions: { dismissNotice() {} } };
  await renderInScreen(
    <SessionContext value={session}>
      <NoticeHost />
    </SessionContext>,
  );
  await screen.findByText("Notice 1");
  await screen.findByText("Notice 2");
  expect(screen.queryByText("Notice 3")).toBeNull();
});

test("shows a toast at the top while the keyboard covers the bottom", async () => {
  await renderInScreen(<ActionButton action={async () => {}} />);
  act(() => DeviceEventEmitter.emit("keyboardDidShow", { endCoordinates: { screenY: 500 } }));
  await pressButton("Send");
  await screen.findByText("Invite sent.");
  expect(screen.UNSAFE_getByProps({ placement: "top", open: true })).toBeDefined();
});
