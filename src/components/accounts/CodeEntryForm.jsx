import FormScreen from "../forms/FormScreen";
import CodeField from "./CodeField";
import CodeSentCard from "./CodeSentCard";

/** Takes the code that was sent to `email`. The other props are FormScreen's. */
export default function CodeEntryForm({ email, onChangeEmail, children, ...formScreenProps }) {
  return (
    <FormScreen leading="back" fieldByErrorCode={{ invalid_code: "code" }} {...formScreenProps}>
      <CodeField control={formScreenProps.form.control} />
      {children}
      <CodeSentCard email={email} onChangeEmail={onChangeEmail} />
    </FormScreen>
  );
}
