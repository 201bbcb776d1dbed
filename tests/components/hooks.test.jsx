import { act, renderHook } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { useAnimatedNumber } from "../../src/components/hooks/useAnimatedNumber";
import { useDelayedFlag } from "../../src/components/hooks/useDelayedFlag";
import { PROGRESS_ANIMATION_MS } from "../../src/styles/theme";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

describe("useAnimatedNumber", () => {
  function renderAnimatedNumber({ isMotionReduced }) {
    jest.spyOn(AccessibilityInfo, "isReduceMotionEnabled").mockResolvedValue(isMotionReduced);
    return renderHook(() => useAnimatedNumber(80)).result;
  }

  test("passes through intermediate values", async () => {
    const result = renderAnimatedNumber({ isMotionReduced: false });
    await advanceTimers(PROGRESS_ANIMATION_MS / 2);
    expect(result.current).toBeGreaterThan(0);
    expect(result.current).toBeLessThan(80);
  });

  test("ends at the target", async () => {
    const result = renderAnimatedNumber({ isMotionReduced: false });
    await advanceTimers(PROGRESS_ANIMATION_MS * 2);
    expect(result.current).toBe(80);
  });

  test("jumps to the target under reduced motion", async () => {
    const result = renderAnimatedNumber({ isMotionReduced: true });
    await advanceTimers(0);
    expect(result.current).toBe(80);
  });
});

describe("useDelayedFlag", () => {
  const renderFlag = () =>
    renderHook((isSet) => useDelayedFlag(isSet, 1000), { initialProps: true });

  test("is false before the delay has elapsed", async () => {
    const { result } = renderFlag();
    await advanceTimers(999);
    expect(result.current).toBe(false);
  });

  test("is true after the delay", async () => {
    const { result } = renderFlag();
    await advanceTimers(1000);
    expect(result.current).toBe(true);
  });

  test("restarts the delay after the flag is cleared", async () => {
    const { result, rerender } = renderFlag();
    await advanceTimers(1000);
    rerender(false);
    rerender(true);
    expect(result.current).toBe(false);
  });
});
