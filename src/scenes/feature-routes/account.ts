export type SignedOutRoutes = {
  SignIn: {email: string} | undefined;
  SignUp: undefined;
};

export type AccountBrowseRoutes = {
  Settings: undefined;
};

export type AccountFormRoutes = {};
