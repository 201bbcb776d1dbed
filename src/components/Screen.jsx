import { useState } from "react";
import { View } from "react-native";
import { useAuthState } from "../store/hooks";
import { styles } from "../styles/components/Screen.styles";
import KeyboardAvoider from "./KeyboardAvoider";
import SyncBanner from "./SyncBanner";
import ToastSpacer from "./ToastSpacer";

/** A screen's layout: `header`, the sync banner when signed in, `children`, then `footer`. */
export default function Screen({ header, footer, children }) {
  const isSignedIn = useAuthState((state) => state.status === "signedIn");
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <KeyboardAvoider>
      {header}
      {isSignedIn && <SyncBanner />}
      <View style={styles.body}>{children}</View>
      <ToastSpacer footerHeight={footer ? footerHeight : 0} />
      {footer ? (
        <View onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoider>
  );
}
