import { millisecondsInDay } from "date-fns/constants";
import { formatCount } from "../../lib/format";

/** Returns `{isExpired, text}` for an invite at `nowMs`, where text is "expires in 12 days". */
export function describeInviteExpiry({ expiresAt }, nowMs = Date.now()) {
  const remainingDays = (Date.parse(expiresAt) - nowMs) / millisecondsInDay;
  if (remainingDays <= 0) return { isExpired: true, text: "expired" };
  const period =
    remainingDays < 1 ? "less than a day" : formatCount(Math.round(remainingDays), "day");
  return { isExpired: false, text: `expires in ${period}` };
}
