import { colors, radii, spacing, typography } from "../../src/styles/theme";

const INPUT_STYLE = {
  border: `1px solid ${colors.inputBorder}`,
  borderRadius: radii.control,
  color: colors.text,
  font: `700 ${typography.title.fontSize}px system-ui`,
  padding: spacing.md,
};

function InlinePicker({ time, onChange }) {
  return (
    <input
      type="time"
      aria-label="Time of day"
      style={INPUT_STYLE}
      defaultValue={time}
      // The value is empty while a part of the time is missing.
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

export const timePicker = { InlinePicker };
