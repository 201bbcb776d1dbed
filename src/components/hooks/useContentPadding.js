import { useMemo } from "react";
import { sizes, spacing } from "../../styles/theme";
import { useBottomInset } from "./useBottomInset";

/** Returns the padding of scrolling content, clear of the home indicator and the floating button. */
export function useContentPadding(hasFloatingButton) {
  const bottomInset = useBottomInset();
  const buttonHeight = hasFloatingButton ? sizes.floatingButton + spacing.lg : 0;
  const paddingBottom = spacing.lg + bottomInset + buttonHeight;
  return useMemo(
    () => ({ paddingTop: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom }),
    [paddingBottom],
  );
}
