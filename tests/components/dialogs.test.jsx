import { screen } from "@testing-library/react-native";
import { Text } from "react-native";

import ConfirmDialog from "../../src/components/ConfirmDialog";
import FormDialog from "../../src/components/forms/FormDialog";
import TextField from "../../src/components/forms/TextField";
import { useSchemaForm } from "../../src/components/hooks/useSchemaForm";
import { commentSchema } from "../../src/domain/validation";
import { AppError } from "../../src/lib/AppError";
import { enterText, pressButton } from "../support/interactions";
import { renderInScreen } from "./renderInScreen";

describe("ConfirmDialog", () => {
  async function renderDialog(onConfirm) {
    const onDismiss = jest.fn();
    await renderInScreen(
      <ConfirmDialog
        title="Remove Asha?"
        message="She loses access."
        confirmLabel="Remove"
        onConfirm={onConfirm}
        onDismiss={onDismiss}
      />,
    );
    return onDismiss;
  }

  test("is dismissed after the action succeeds", async () => {
    const onDismiss = await renderDialog(async () => {});
    await pressButton("Remove");
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test("stays open with the error when the action fails", async () => {
    const onDismiss = await renderDialog(() => Promise.reject(new AppError("network_error")));
    await pressButton("Remove");
    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(onDismiss).not.toHaveBeenCalled();
  });

  test("hides the screen behind it from screen readers", async () => {
    await renderInScreen(
      <>
        <Text>Members</Text>
        <ConfirmDialog title="Remove Asha?" confirmLabel="Remove" />
      </>,
    );
    expect(screen.queryByText("Members")).toBeNull();
  });

  test("does not run the action on Cancel", async () => {
    const onConfirm = jest.fn();
    await renderDialog(onConfirm);
    await pressButton("Cancel");
    expect(onConfirm).not.toHaveBeenCalled();
  });
});

describe("FormDialog", () => {
  function CommentDialog(props) {
    const form = useSchemaForm(commentSchema, { comment: "" });
    return (
      <FormDialog title="Add a comment" form={form} submitLabel="Send" {...props}>
        <TextField control={form.control} name="comment" label="Comment" />
      </FormDialog>
    );
  }

  async function renderFilledDialog() {
    const callbacks = { onSubmit: jest.fn(), onDismiss: jest.fn() };
    await renderInScreen(<CommentDialog {...callbacks} />);
    await enterText("Comment", "Page 2 is missing");
    return callbacks;
  }

  test("submits its values and is dismissed", async () => {
    const { onSubmit, onDismiss } = await renderFilledDialog();
    await pressButton("Send");
    expect(onSubmit).toHaveBeenCalledWith({ comment: "Page 2 is missing" });
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test("keeps typed text when the discard is declined", async () => {
    const { onDismiss } = await renderFilledDialog();
    await pressButton("Cancel");
    await pressButton("Keep editing");
    expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Page 2 is missing");
    expect(onDismiss).not.toHaveBeenCalled();
  });

  test("is dismissed when the discard is confirmed", async () => {
    const { onDismiss } = await renderFilledDialog();
    await pressButton("Cancel");
    await pressButton("Discard");
    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
