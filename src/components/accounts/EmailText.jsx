import AppText from "../AppText";
import { useBreakPoints } from "../hooks/useBreakPoints";

/** An `email` address on a line of its own, which wraps at its punctuation if it must. */
export default function EmailText({ email }) {
  const fitText = useBreakPoints();
  return <AppText variant="row">{fitText(email, "row")}</AppText>;
}
