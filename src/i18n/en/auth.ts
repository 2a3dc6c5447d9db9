export const auth = {
  tagline: "Your matches, your ladder and your club's courts.",
  signUpTagline: 'Create your account and log your first match in a minute.',
  email: 'E-mail',
  emailInvalid: 'Enter an e-mail like name@example.com.',
  password: 'Password',
  passwordMissing: 'Enter your password.',
  passwordRule: 'Use 8 to 128 characters, with a letter and a digit.',
  signIn: 'Sign in',
  createAccount: 'Create account',
  createAnAccount: 'Create an account',
  newHere: 'New here?',
  haveAccount: 'Already have an account?',
  dataUse: 'Your data is used only to run Tramline, and you can delete it at any time.',
};

export const authErrors = {
  starting_level_locked: 'Your matches set your level now, so the starting level stays as it is.',
  email_taken: 'That e-mail already has an account. Sign in instead.',
  invalid_credentials: "That e-mail and password don't match.",
};
