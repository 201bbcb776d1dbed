import { act, render, screen, userEvent } from "@testing-library/react-native";

import { createFakeApi } from "../../dev/fake-api";
import { createConnection } from "../../dev/fake-api/connection";
import ControlPanel from "../../dev/fake-app/ControlPanel";

function renderPanel() {
  const api = createFakeApi();
  const { switches } = createConnection(api);
  render(<ControlPanel switches={switches} mailbox={api.mailbox} />);
  return { api, switches };
}

test.each([
  ["Slow", { isSlow: true, isOffline: false, refusalStatus: null }],
  ["Offline", { isSlow: false, isOffline: true, refusalStatus: null }],
  ["413", { isSlow: false, isOffline: false, refusalStatus: 413 }],
])("choosing %s sets its switch", async (name, expectedState) => {
  const { switches } = renderPanel();
  await userEvent.press(screen.getByRole("button", { name: /Fake API/ }));
  await userEvent.press(screen.getByRole("radio", { name }));
  expect(switches.getState()).toEqual(expectedState);
});

test("the latest emailed code is shown while the panel is collapsed", async () => {
  const { api } = renderPanel();
  const email = "new@example.com";
  await act(() => api.createRequester()("POST", "/auth/code", { email }));
  expect(screen.getByText(`Code ${api.getCode(email)} sent to ${email}`)).toBeOnTheScreen();
});
