import { AppState } from "react-native";

export const appState = {
  subscribe(listener) {
    // iOS reports "inactive" under a permission prompt or Control Centre; the app still runs.
    const subscription = AppState.addEventListener("change", (state) => {
      if (state !== "inactive") {
        listener(state === "active");
      }
    });
    return () => subscription.remove();
  },
};
