export type SessionParams = {
  SignIn: undefined;
};
