import { screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import PickerField from "../../src/components/forms/PickerField";
import { enterText, pressButton, pressControl } from "../support/interactions";
import { renderInScreen } from "./renderInScreen";

const OPTIONS = [
  { value: "fridge", code: "MOM.3", label: "Fridges are logged" },
  { value: "drill", code: "FMS.6", label: "Fire drills are held" },
  { value: "consent", code: "PRE.4", label: "Consent is recorded" },
];

function Picker({ defaultValue = "", ...fieldProps }) {
  const { control } = useForm({ defaultValues: { choice: defaultValue } });
  return (
    <PickerField
      control={control}
      name="choice"
      label="Requirement"
      options={OPTIONS}
      {...fieldProps}
    />
  );
}

async function openPicker(props) {
  await renderInScreen(<Picker {...props} />);
  await pressButton(/^Requirement:/);
}

test("closes and shows a single choice", async () => {
  await openPicker();
  await pressControl("radio", /Fire drills/);
  expect(screen.getByRole("button", { name: "Requirement: FMS.6" })).toBeOnTheScreen();
});

test("filters by every search term, in any order and case", async () => {
  await openPicker();
  await enterText("Search", "LOGGED mom");
  expect(screen.getByRole("radio")).toHaveTextContent(/Fridges are logged/);
});

test("says when nothing matches the search", async () => {
  await openPicker();
  await enterText("Search", "boiler");
  expect(screen.getByText(/Nothing matches/)).toBeOnTheScreen();
});

test("shows emptyMessage when there are no options", async () => {
  await openPicker({ options: [], emptyMessage: "Add a standard first." });
  expect(screen.getByText("Add a standard first.")).toBeOnTheScreen();
});

test("toggles the values of a multiple choice", async () => {
  await openPicker({ isMultiple: true, defaultValue: ["fridge", "drill"] });
  await pressControl("checkbox", /Fridges/);
  await pressControl("checkbox", /Consent/);
  await pressButton("Done");
  expect(screen.getByRole("button", { name: "Requirement: FMS.6, PRE.4" })).toBeOnTheScreen();
});

test("disables unselected options at maxCount", async () => {
  await openPicker({ isMultiple: true, maxCount: 1, defaultValue: ["fridge"] });
  expect(screen.getByRole("checkbox", { name: /Consent/ })).toBeDisabled();
  expect(screen.getByRole("checkbox", { name: /Fridges/ })).toBeEnabled();
});
