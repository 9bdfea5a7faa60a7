export const auth = {
  signIn: 'Sign in',
  username: 'Username',
  password: 'Password',
  practiceCode: 'Practice code',
  activationCode: 'Activation code',
  haveCode: 'I have an activation code',
  forgot: {
    title: 'Forgot your password?',
    askStep:
      'Call or visit your practice and ask for a new activation code. Staff ask their admin.',
    enterStep:
      'Enter the code in Nabij. You then see your username and choose a new password.',
    reassurance: 'Your messages, appointments and record are kept.',
    enterCode: 'Enter my new code',
  },
  activation: {
    title: 'Activation',
    step: 'Step {{number}} of 2',
    heading: 'Enter your codes',
    intro: {
      patient: 'Your practice gave you two codes, in a letter or by phone.',
      staff: 'The admin of your practice gave you two codes.',
    },
    audience: 'Who are you?',
    audiences: {
      patient: 'Patient',
      staff: 'Staff',
    },
    practiceCodeHint: '8 digits',
    practiceCodeInvalid: 'The practice code has 8 digits.',
    birthDate: 'Date of birth',
    codeHint: '12 letters and digits. Dashes are not needed.',
    codeInvalid: 'The activation code has 12 letters and digits.',
  },
  choosePassword: {
    title: 'Choose a password',
    first: {
      heading: 'Welcome, {{name}}',
      intro: 'Choose a password for your account at {{practice}}.',
    },
    reset: {
      heading: 'Welcome back, {{name}}',
      intro:
        'Choose a new password for your account at {{practice}}. Your other devices will be signed out.',
    },
    username: 'Your username',
    usernameHint: 'Write it down. You need it to sign in.',
  },
  newPassword: {
    label: 'New password',
    hint: 'At least 10 characters. A few words together work well.',
    repeat: 'Repeat new password',
    mismatch: 'The two passwords are different.',
    save: 'Save password',
  },
  secondFactor: {
    title: 'Two-step sign-in',
    heading: 'Enter your code',
    intro:
      'Open your authenticator app and enter the code that it shows for Nabij.',
    code: '6-digit code',
    codeInvalid: 'The code has 6 digits.',
    submit: 'Sign in',
    lostPhone:
      'New or lost phone? Ask your admin to reset your two-step sign-in.',
  },
  enrolment: {
    heading: 'Protect your account',
    intro:
      'Your practice asks for a code from an authenticator app when you sign in. You set this up once.',
    addStep:
      'Scan this with your authenticator app, or open the app on this device.',
    qrCode: 'QR code for your authenticator app',
    openApp: 'Open authenticator',
    noApp:
      'This device has no authenticator app. Install one, or scan the QR code with another phone.',
    key: 'Or type this key',
    confirmStep: 'Enter the code that the app now shows.',
    submit: 'Confirm and sign in',
  },
  changePassword: {
    title: 'Change password',
    current: 'Current password',
    currentHint: 'Forgotten it? Ask your practice for a new activation code.',
    otherDevices:
      'Your other devices will be signed out. You stay signed in on this one.',
    saved: 'Your password has been changed',
  },
  devices: {
    title: 'Signed-in devices',
    intro:
      'Do you see a device that is not yours? Sign it out and change your password.',
    unnamed: 'Unknown device',
    current: 'This device',
    signedIn: 'Signed in on {{date}}',
    lastActive: 'Last used: {{time}}',
    signOut: 'Sign out',
    signOutNamed: 'Sign out {{name}}',
    confirmTitle: 'Sign out {{name}}?',
    confirmMessage:
      'That device loses access at once and gets no more notifications.',
    confirm: 'Sign out device',
    signedOut: '{{name}} is signed out',
  },
  issuedCode: {
    title: 'New activation code',
    patientIntro:
      '{{name}} taps “I have an activation code” in Nabij and enters these codes with their date of birth.',
    staffIntro:
      '{{name}} taps “I have an activation code” in Nabij, chooses “Staff” and enters these codes.',
    validUntil: 'Valid until',
    shownOnce:
      'You see this code only now. Give it to this person and nobody else.',
  },
  activationStates: {
    notInvited: 'No code yet',
    pending: 'Not activated yet',
    locked: 'Code locked',
    expired: 'Code expired',
    activated: 'Activated',
  },
  errors: {
    invalid_credentials: 'This username or password is not right.',
    incorrect_password: 'This is not your current password.',
    too_many_attempts: 'Too many tries. Wait 15 minutes and try again.',
    practice_not_connected:
      'This practice is not connected to Nabij. Check the practice code, or call your practice.',
    activation_code_invalid:
      'These details are not right, or the code has been used. Check each one: after 3 wrong tries the code is locked.',
    activation_code_expired:
      'This code has expired. Ask your practice for a new one.',
    activation_code_locked:
      'This code is locked after 3 wrong tries. Ask your practice for a new one.',
    account_deactivated: 'This account is deactivated. Reactivate it first.',
    second_factor_required:
      'Two-step sign-in has just been set up. Please sign in again.',
    second_factor_enrolment_required:
      'Your two-step sign-in has been reset. Go back and sign in again.',
    second_factor_invalid:
      'This code is not right or has been used. Wait for the next code and try again.',
    second_factor_blocked:
      'Too many wrong codes. Wait an hour, or ask your admin to reset your two-step sign-in.',
    password_too_short: 'Use at least 10 characters.',
    password_entirely_numeric: 'Use letters too, not only digits.',
    password_too_common: 'This password is easy to guess. Choose another one.',
    password_too_similar: 'This looks too much like your name or username.',
  },
} as const;
