import { createElement } from "react";

function InlinePicker({ time, onChange }) {
  // Required here, because tests that run in plain Node load this module too.
  const { TextInput } = require("react-native");
  return createElement(TextInput, {
    "aria-label": "Time of day",
    value: time,
    onChangeText: onChange,
  });
}

/** A text input labelled "Time of day", which takes HH:mm. */
export const fakeTimePicker = { InlinePicker };
