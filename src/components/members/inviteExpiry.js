import { millisecondsInDay } from "date-fns/constants";
import { formatCount } from "../../lib/format";

/** Returns `{isExpired, text}` for an invite by the server's clock; text is like "expires in 12 days". */
export function describeInviteExpiry({ expiresAt }, clockOffsetMs) {
  const remainingDays = (Date.parse(expiresAt) - Date.now() - clockOffsetMs) / millisecondsInDay;
  if (remainingDays <= 0) return { isExpired: true, text: "expired" };
  const period =
    remainingDays < 1 ? "less than a day" : formatCount(Math.round(remainingDays), "day");
  return { isExpired: false, text: `expires in ${period}` };
}
