import { screen } from "@testing-library/react-native";
import { createStore } from "zustand/vanilla";

import CalendarDialog from "../../src/components/forms/CalendarDialog";
import { SessionContext } from "../../src/store/hooks";
import { pressButton } from "../support/interactions";
import { renderInScreen } from "./renderInScreen";

const SESSION = { store: createStore(() => ({ today: "2027-01-10" })) };

function renderCalendar(props) {
  return renderInScreen(
    <SessionContext value={SESSION}>
      <CalendarDialog title="Due date" {...props} />
    </SessionContext>,
  );
}

test("Next year shows the same month of the next year", async () => {
  await renderCalendar();
  await pressButton("Next year");
  expect(screen.getByRole("button", { name: "Mon 10 Jan 2028" })).toBeOnTheScreen();
});

test("Previous year stops at the month of minDate", async () => {
  await renderCalendar({ selectedDate: "2027-06-01", minDate: "2027-01-10" });
  await pressButton("Previous year");
  expect(screen.getByRole("button", { name: "Sun 10 Jan 2027" })).toBeEnabled();
});
