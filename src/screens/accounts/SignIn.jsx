import { Keyboard, View } from "react-native";
import CodeSignInButton from "../../components/accounts/CodeSignInButton";
import WelcomePanel from "../../components/accounts/WelcomePanel";
import AppText from "../../components/AppText";
import Button from "../../components/Button";
import Callout from "../../components/Callout";
import ErrorText from "../../components/ErrorText";
import EmailField from "../../components/forms/EmailField";
import { getNextFieldProps } from "../../components/forms/nextFieldProps";
import PasswordField from "../../components/forms/PasswordField";
import { useBottomInset } from "../../components/hooks/useBottomInset";
import { useFormSubmit } from "../../components/hooks/useFormSubmit";
import { useSchemaForm } from "../../components/hooks/useSchemaForm";
import InputScrollView from "../../components/InputScrollView";
import KeyboardAvoider from "../../components/KeyboardAvoider";
import { signInSchema } from "../../domain/validation";
import { useAuthActions, useAuthState } from "../../store/hooks";
import { styles } from "../../styles/screens/accounts/SignIn.styles";
import { colors, spacing } from "../../styles/theme";

export default function SignIn({ navigation }) {
  const expiredSessionEmail = useAuthState((state) => state.expiredSessionEmail);
  const { signInWithPassword } = useAuthActions();
  const bottomInset = useBottomInset();
  const form = useSchemaForm(signInSchema, { email: expiredSessionEmail ?? "", password: "" });
  const { submitForm, isSubmitting, formError } = useFormSubmit(form, signInWithPassword, {
    invalid_credentials: "password",
  });

  function navigateWithEmail(routeName, params) {
    // The next screen would not measure a keyboard that is already open.
    Keyboard.dismiss();
    navigation.navigate(routeName, { email: form.getValues("email"), ...params });
  }

  return (
    <KeyboardAvoider>
      <WelcomePanel />
      <InputScrollView
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      >
        <AppText role="heading" variant="title">
          Sign in
        </AppText>
        {expiredSessionEmail && (
          <Callout
            icon="clock-alert-outline"
            message="Your session has ended. Sign in again, and any unsent work will sync."
          />
        )}
        <EmailField
          control={form.control}
          autoComplete="username"
          {...getNextFieldProps(form, "password")}
        />
        <PasswordField
          control={form.control}
          name="password"
          label="Password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <ErrorText message={formError} />
        <View style={styles.actions}>
          <Button label="Sign in" isBusy={isSubmitting} onPress={submitForm} />
          <CodeSignInButton form={form} onNavigate={navigateWithEmail} />
          <Button
            variant="link"
            label="Forgot your password?"
            onPress={() => navigateWithEmail("CodeRequest", { nextRouteName: "PasswordReset" })}
          />
        </View>
        <View style={styles.signUp}>
          <AppText color={colors.secondaryText}>New here?</AppText>
          <Button
            variant="link"
            label="Create an account"
            onPress={() => navigateWithEmail("SignUp")}
          />
        </View>
      </InputScrollView>
    </KeyboardAvoider>
  );
}
