import { StatusBar } from "expo-status-bar";
import { ErrorBoundary } from "react-error-boundary";
import { SafeAreaProvider } from "react-native-safe-area-context";
import ToastHost from "./src/components/ToastHost";
import RootNavigator from "./src/navigation/RootNavigator";
import Recovery from "./src/screens/Recovery";
import StoreProvider from "./src/store/StoreProvider";

export default function App({ services }) {
  return (
    <SafeAreaProvider>
      <StatusBar style="light" />
      <ToastHost>
        <StoreProvider services={services}>
          {/* Inside StoreProvider, so that the queue keeps sending through a render error. */}
          <ErrorBoundary FallbackComponent={Recovery}>
            <RootNavigator />
          </ErrorBoundary>
        </StoreProvider>
      </ToastHost>
    </SafeAreaProvider>
  );
}
