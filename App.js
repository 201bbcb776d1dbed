import { StatusBar } from "expo-status-bar";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ToastHost from "./src/components/ToastHost";
import RootNavigator from "./src/navigation/RootNavigator";
import StoreProvider from "./src/store/StoreProvider";

export default function App({ services }) {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <ToastHost>
        <StoreProvider services={services}>
          <RootNavigator />
        </StoreProvider>
      </ToastHost>
    </SafeAreaProvider>
  );
}
