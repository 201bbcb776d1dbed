import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Keyboard, ScrollView, View } from "react-native";

import ChoiceField from "../../src/components/forms/ChoiceField";
import FormScreen from "../../src/components/forms/FormScreen";
import TextField from "../../src/components/forms/TextField";
import { useSchemaForm } from "../../src/components/hooks/useSchemaForm";
import { profileSchema } from "../../src/domain/validation";
import { AppError } from "../../src/lib/AppError";
import { mockBackButton } from "../support/backButton";
import { enterText, pressButton } from "../support/interactions";
import { renderInScreen } from "./renderInScreen";

function NameForm(props) {
  const form = useSchemaForm(profileSchema, { displayName: "" });
  return (
    <FormScreen title="Profile" form={form} submitLabel="Save" {...props}>
      <TextField control={form.control} name="displayName" label="Name" returnKeyType="go" />
    </FormScreen>
  );
}

async function renderFilledForm(props) {
  await renderInScreen(<NameForm {...props} />);
  await enterText("Name", " Asha ");
}

test("shows the validation error instead of submitting", async () => {
  const onSubmit = jest.fn();
  await renderInScreen(<NameForm onSubmit={onSubmit} />);
  await pressButton("Save");
  expect(screen.getByText("Enter your name.")).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

test("submits the parsed values", async () => {
  const onSubmit = jest.fn();
  await renderFilledForm({ onSubmit });
  await pressButton("Save");
  expect(onSubmit).toHaveBeenCalledWith({ displayName: "Asha" });
});

test("goes back without a question after saving", async () => {
  await renderFilledForm({ onSubmit: jest.fn() });
  await pressButton("Save");
  expect(await screen.findByText("Previous screen")).toBeOnTheScreen();
});

test("passes the result of onSubmit to onSaved", async () => {
  const onSaved = jest.fn();
  await renderFilledForm({ onSubmit: async () => "new-id", onSaved });
  await pressButton("Save");
  expect(onSaved.mock.calls).toEqual([["new-id"]]);
});

test("submits once when pressed twice before a render", async () => {
  const onSubmit = jest.fn(() => new Promise(() => {}));
  await renderFilledForm({ onSubmit });
  const button = screen.getByRole("button", { name: "Save" });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test("shows a failed save and keeps the input", async () => {
  await renderFilledForm({ onSubmit: () => Promise.reject(new AppError("network_error")) });
  await pressButton("Save");
  expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue(" Asha ");
});

test("clears a server error on a field once the field is edited", async () => {
  await renderFilledForm({
    onSubmit: () => Promise.reject(new AppError("email_taken")),
    fieldByErrorCode: { email_taken: "displayName" },
  });
  await pressButton("Save");
  const errorText = screen.getByText(/already an account/);
  fireEvent.changeText(screen.getByLabelText("Name"), "Asha Rao");
  await waitFor(() => expect(errorText).not.toBeOnTheScreen());
});

test("closes an unchanged form without a question", async () => {
  await renderInScreen(<NameForm />);
  await pressButton("Close");
  expect(screen.getByText("Previous screen")).toBeOnTheScreen();
});

test("keeps the input when the user declines to discard it", async () => {
  await renderFilledForm();
  await pressButton("Close");
  await pressButton("Keep editing");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue(" Asha ");
});

test("leaves when the user confirms the discard", async () => {
  await renderFilledForm();
  await pressButton("Close");
  await pressButton("Discard");
  expect(screen.getByText("Previous screen")).toBeOnTheScreen();
});

test("asks before Android's back button discards input", async () => {
  const pressBackButton = mockBackButton();
  await renderFilledForm();
  await pressBackButton();
  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("closes the keyboard when it submits", async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss").mockClear();
  await renderFilledForm({ onSubmit: jest.fn() });
  await pressButton("Save");
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("replaces the submit button with the reason that blocks saving", async () => {
  await renderFilledForm({ blockedReason: "This task was deleted" });
  expect(screen.getByText("This task was deleted")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});

test("closes a blocked form without a second question", async () => {
  await renderFilledForm({ blockedReason: "This task was deleted" });
  await pressButton("Close without saving");
  expect(screen.getByText("Previous screen")).toBeOnTheScreen();
});

test("submits on the return key of a field with returnKeyType=go", async () => {
  const onSubmit = jest.fn();
  await renderFilledForm({ onSubmit });
  await act(async () => fireEvent(screen.getByLabelText("Name"), "submitEditing"));
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test("scrolls to an invalid field that has no text input", async () => {
  function ChoiceForm() {
    const form = useSchemaForm(profileSchema, { displayName: "" });
    return (
      <FormScreen title="Profile" form={form} submitLabel="Save">
        <ChoiceField control={form.control} name="displayName" label="Name" options={[]} />
      </FormScreen>
    );
  }
  await renderInScreen(<ChoiceForm />);
  jest
    .spyOn(View.prototype, "measureLayout")
    .mockImplementationOnce((contentView, onSuccess) => onSuccess(0, 900, 358, 70));
  const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();
  await pressButton("Save");
  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ y: 884 }));
});

describe("when the keyboard leaves 300 points for the fields", () => {
  /** Focuses an input at `top` in the content, and returns the offsets that the form scrolls to. */
  async function focusInputAt({ top, height }) {
    await renderInScreen(<NameForm />);
    jest
      .spyOn(View.prototype, "measureLayout")
      .mockImplementationOnce((contentView, onSuccess) => onSuccess(0, top, 358, height));
    const scrollTo = jest.spyOn(ScrollView.prototype, "scrollTo").mockClear();
    fireEvent(screen.getByLabelText("Name"), "focus");
    fireEvent(screen.UNSAFE_getByType(ScrollView), "layout", {
      nativeEvent: { layout: { height: 300 } },
    });
    return scrollTo.mock.calls.map(([{ y }]) => y);
  }

  test("scrolls a covered input into view", async () => {
    expect(await focusInputAt({ top: 500, height: 96 })).toEqual([312]);
  });

  test("does not scroll for a visible input", async () => {
    expect(await focusInputAt({ top: 40, height: 96 })).toEqual([]);
  });
});
