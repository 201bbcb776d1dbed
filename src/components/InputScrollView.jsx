import { createContext, useMemo, useRef } from "react";
import { ScrollView } from "react-native";
import { spacing } from "../styles/theme";

/**
 * Holds `setFocusedView(view)`, which an input calls on focus, and with null on blur, and
 * `scrollToView(view)`.
 */
export const InputScrollContext = createContext(null);

/**
 * A ScrollView that keeps the focused TextField in view when the keyboard shrinks it, which iOS
 * does not do for a multiline input. Takes ScrollView's props.
 */
export default function InputScrollView({ children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const focusedViewRef = useRef(null);
  const offsetRef = useRef(0);

  const controls = useMemo(
    () => ({
      setFocusedView(view) {
        focusedViewRef.current = view;
      },
      scrollToView(view) {
        const scrollView = scrollViewRef.current;
        view.measureLayout(scrollView.getInnerViewRef(), (left, top) =>
          scrollView.scrollTo({ y: Math.max(0, top - spacing.lg) }),
        );
      },
    }),
    [],
  );

  function revealFocusedView({ nativeEvent: { layout } }) {
    const scrollView = scrollViewRef.current;
    focusedViewRef.current?.measureLayout(
      scrollView.getInnerViewRef(),
      (left, top, width, height) => {
        const offset = Math.min(top, top + height + spacing.lg - layout.height);
        if (offset > offsetRef.current) scrollView.scrollTo({ y: offset });
      },
    );
  }

  function storeOffset({ nativeEvent: { contentOffset } }) {
    offsetRef.current = contentOffset.y;
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={storeOffset}
      onLayout={revealFocusedView}
      {...scrollViewProps}
    >
      <InputScrollContext value={controls}>{children}</InputScrollContext>
    </ScrollView>
  );
}
