import { millisecondsInDay } from "date-fns/constants";
import { formatCount } from "../../lib/format";
import { useNowMs } from "../hooks/useNowMs";

/** Returns an invite's `{isExpired, text}` by the server's clock, such as "expires in 12 days". */
export function useInviteExpiry({ expiresAt }) {
  const remainingDays = (Date.parse(expiresAt) - useNowMs()) / millisecondsInDay;
  if (remainingDays <= 0) return { isExpired: true, text: "expired" };
  const period =
    remainingDays < 1 ? "less than a day" : formatCount(Math.round(remainingDays), "day");
  return { isExpired: false, text: `expires in ${period}` };
}
