export type SignedOutRoutes = {
  SignIn: {email: string} | undefined;
  SignUp: undefined;
  ForgotPassword: {email: string};
  ResetPassword: {email: string};
};

export type AccountBrowseRoutes = {
  Settings: undefined;
  PersonalData: undefined;
};

export type AccountFormRoutes = {
  DeleteAccount: undefined;
};
