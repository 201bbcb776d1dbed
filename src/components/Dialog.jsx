import { use, useEffect, useLayoutEffect } from "react";
import { Keyboard, View } from "react-native";
import { Modal, Portal } from "react-native-paper";
import { styles } from "../styles/components/Dialog.styles";
import { FIXED_AREA_MAX_FONT_SCALE, colors } from "../styles/theme";
import AppText from "./AppText";
import { OpenDialogCountContext } from "./DialogHost";
import { useToasts } from "./hooks/useToasts";
import InputScrollView from "./InputScrollView";
import KeyboardAvoider from "./KeyboardAvoider";

/**
 * A modal with a navy `title` bar, scrolling `children` and a fixed `footer`. Render it only while
 * it is open. `onDismiss` handles the backdrop and Android's back button. With `isFullHeight` the
 * children fill the dialog and do their own scrolling.
 */
export default function Dialog({ title, onDismiss, footer, isFullHeight = false, children }) {
  // KeyboardAvoidingView only measures a keyboard that opens after it has mounted.
  useLayoutEffect(() => {
    Keyboard.dismiss();
  }, []);

  // Toasts are drawn above dialogs, and could cover the footer.
  const { hideToasts } = useToasts();
  useEffect(() => hideToasts(), [hideToasts]);

  const setOpenDialogCount = use(OpenDialogCountContext);
  useEffect(() => {
    setOpenDialogCount((count) => count + 1);
    return () => setOpenDialogCount((count) => count - 1);
  }, [setOpenDialogCount]);

  return (
    <Portal>
      <KeyboardAvoider>
        <Modal
          visible
          onDismiss={onDismiss}
          overlayAccessibilityLabel="Dismiss dialog"
          style={styles.overlay}
          contentContainerStyle={[styles.surface, isFullHeight && styles.fill]}
        >
          <View
            role="dialog"
            aria-label={title}
            style={[styles.dialog, isFullHeight && styles.fill]}
          >
            <View style={styles.titleBar}>
              <AppText
                role="heading"
                variant="section"
                color={colors.onNavy}
                numberOfLines={3}
                maxFontSizeMultiplier={FIXED_AREA_MAX_FONT_SCALE}
              >
                {title}
              </AppText>
            </View>
            <View style={[styles.body, isFullHeight && styles.fill]}>
              {isFullHeight ? (
                <View style={styles.fill}>{children}</View>
              ) : (
                <InputScrollView contentContainerStyle={styles.content}>{children}</InputScrollView>
              )}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </View>
        </Modal>
      </KeyboardAvoider>
    </Portal>
  );
}
