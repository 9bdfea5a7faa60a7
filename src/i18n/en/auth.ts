export const auth = {
  signIn: 'Sign in',
  username: 'Username',
  password: 'Password',
  errors: {
    invalid_credentials: 'This username or password is not right.',
  },
} as const;
