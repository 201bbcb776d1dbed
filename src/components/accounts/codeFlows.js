/** The signed-out flows that take an emailed code, by the name of the route that takes it. */
export const CODE_FLOWS = {
  CodeSignIn: { title: "Sign in with a code", purpose: "It signs you in without a password." },
  PasswordReset: { title: "Reset your password", purpose: "It lets you choose a new password." },
};
