import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { render, screen } from "@testing-library/react-native";
import { Text } from "react-native";

import { createFakeApi } from "../../dev/fake-api";
import DialogHost from "../../src/components/DialogHost";
import ToastHost from "../../src/components/ToastHost";
import StoreProvider from "../../src/store/StoreProvider";
import { createFakeServices } from "../support/fakeServices";

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return <Text>Previous screen</Text>;
}

/** Renders `element`, signed out, as a screen on top of one that shows "Previous screen". */
export async function renderInScreen(element) {
  const { services } = createFakeServices(createFakeApi());
  render(
    <ToastHost>
      <StoreProvider services={services}>
        <NavigationContainer initialState={{ routes: [{ name: "Previous" }, { name: "Subject" }] }}>
          <DialogHost>
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Previous" component={PreviousScreen} />
              <Stack.Screen name="Subject">{() => element}</Stack.Screen>
            </Stack.Navigator>
          </DialogHost>
        </NavigationContainer>
      </StoreProvider>
    </ToastHost>,
  );
  await screen.findByText("Previous screen", { includeHiddenElements: true });
}
