import { colors } from "../styles/theme";
import AppText from "./AppText";
import { useAnnouncement } from "./hooks/useAnnouncement";

/** An error `message`, announced to screen readers when it appears. Renders nothing without one. */
export default function ErrorText({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="label" color={colors.dangerText}>
      {message}
    </AppText>
  );
}
