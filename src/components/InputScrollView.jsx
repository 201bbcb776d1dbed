import { createContext, useRef } from "react";
import { ScrollView } from "react-native";
import { spacing } from "../styles/theme";

/** Holds the function with which an input registers its view on focus, and null on blur. */
export const FocusedViewContext = createContext(null);

/**
 * A ScrollView that keeps the focused TextField in view when the keyboard shrinks it, which iOS
 * does not do for a multiline input. Takes ScrollView's props.
 */
export default function InputScrollView({ children, ...scrollViewProps }) {
  const scrollViewRef = useRef(null);
  const focusedViewRef = useRef(null);
  const offsetRef = useRef(0);

  function setFocusedView(view) {
    focusedViewRef.current = view;
  }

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
      <FocusedViewContext value={setFocusedView}>{children}</FocusedViewContext>
    </ScrollView>
  );
}
