import { createContext, useState } from "react";
import { View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { styles } from "../styles/components/DialogHost.styles";
import { paperTheme } from "../styles/theme";

export const OpenDialogCountContext = createContext(null);

/**
 * Provides Paper's theme and the portal in which dialogs render. While one is open, `children` are
 * hidden from screen readers, which Paper's portal does not do.
 */
export default function DialogHost({ children }) {
  const [openDialogCount, setOpenDialogCount] = useState(0);
  return (
    <OpenDialogCountContext value={setOpenDialogCount}>
      <PaperProvider theme={paperTheme}>
        <View aria-hidden={openDialogCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PaperProvider>
    </OpenDialogCountContext>
  );
}
