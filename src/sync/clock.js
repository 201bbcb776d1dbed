import { getDateAtOffset, getMsUntilMidnight } from "../domain/dates";

// Smaller differences are network latency, not a wrong device clock.
const MIN_CORRECTION_MS = 5000;

function getUtcOffsetMinutes({ replica, organisations, orgId }) {
  return (
    replica.utcOffsetMinutes ??
    organisations?.find(({ id }) => id === orgId)?.utcOffsetMinutes ??
    -new Date().getTimezoneOffset()
  );
}

/** The device clock, corrected by the server's. Keeps `state.today` current across midnight. */
export function createClock({ store, signal }) {
  let midnightTimer;

  const getNowMs = () => Date.now() + store.getState().clockOffsetMs;

  function updateToday() {
    clearTimeout(midnightTimer);
    if (signal.aborted) return;
    const nowMs = getNowMs();
    const utcOffsetMinutes = getUtcOffsetMinutes(store.getState());
    const today = getDateAtOffset(nowMs, utcOffsetMinutes);
    midnightTimer = setTimeout(updateToday, getMsUntilMidnight(nowMs, utcOffsetMinutes));
    if (today !== store.getState().today) store.setState({ today });
  }

  function correctOffset(serverTime) {
    const clockOffsetMs = Date.parse(serverTime) - Date.now();
    if (Math.abs(clockOffsetMs - store.getState().clockOffsetMs) >= MIN_CORRECTION_MS) {
      store.setState({ clockOffsetMs });
    }
  }

  store.subscribe((state, previousState) => {
    const hasZoneChanged = getUtcOffsetMinutes(state) !== getUtcOffsetMinutes(previousState);
    if (hasZoneChanged || state.clockOffsetMs !== previousState.clockOffsetMs) updateToday();
  });
  signal.addEventListener("abort", updateToday);

  return { getNow: () => new Date(getNowMs()).toISOString(), correctOffset, updateToday };
}
