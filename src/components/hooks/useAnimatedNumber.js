import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Easing } from "react-native";
import { PROGRESS_ANIMATION_MS } from "../../styles/theme";

/** Returns a number that eases from 0 to each `target`, or jumps there under reduced motion. */
export function useAnimatedNumber(target) {
  const [animatedValue] = useState(() => new Animated.Value(0));
  const [currentValue, setCurrentValue] = useState(0);

  useEffect(() => {
    let isCancelled = false;
    const listenerId = animatedValue.addListener(({ value }) => setCurrentValue(value));
    AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      if (isCancelled) return;
      Animated.timing(animatedValue, {
        toValue: target,
        duration: isMotionReduced ? 0 : PROGRESS_ANIMATION_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: false,
      }).start();
    });
    return () => {
      isCancelled = true;
      animatedValue.removeListener(listenerId);
      animatedValue.stopAnimation();
    };
  }, [animatedValue, target]);

  return currentValue;
}
