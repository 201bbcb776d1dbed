import { MIN_PASSWORD_LENGTH } from "../../domain/limits";
import PasswordField from "../forms/PasswordField";

/** A PasswordField for the password that replaces an account's current one. */
export default function NewPasswordField(fieldProps) {
  return (
    <PasswordField
      label="New password"
      hint={`At least ${MIN_PASSWORD_LENGTH} characters. Your other devices will be signed out.`}
      isNew
      returnKeyType="go"
      {...fieldProps}
    />
  );
}
