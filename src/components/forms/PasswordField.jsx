import { useState } from "react";
import { colors } from "../../styles/theme";
import IconButton from "../IconButton";
import TextField from "./TextField";

/** A TextField that hides its text until revealed. `isNew` asks autofill for a new password. */
export default function PasswordField({ isNew = false, ...fieldProps }) {
  const [isRevealed, setIsRevealed] = useState(false);
  const toggle = (
    <IconButton
      icon={isRevealed ? "eye-off-outline" : "eye-outline"}
      label={isRevealed ? "Hide password" : "Show password"}
      color={colors.secondaryText}
      onPress={() => setIsRevealed(!isRevealed)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? "new-password" : "current-password"}
      trailing={toggle}
      {...fieldProps}
    />
  );
}
