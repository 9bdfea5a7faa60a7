export const pin = {
  deleteDigit: 'Delete last digit',
  progress: '{{digitCount}} of {{length}} digits entered',
  storageFailed: 'That did not work. Please try again.',
  setup: {
    chooseTitle: 'Choose a PIN',
    chooseHint: 'You will open Nabij with these 5 digits.',
    repeatTitle: 'Repeat your PIN',
    repeatHint: 'Enter the same 5 digits once more.',
    sameDigits: 'Do not use the same digit 5 times.',
    mismatch: 'The PINs were different. Start again.',
  },
  lock: {
    title: 'Enter your PIN',
    wrongPin_one: 'Wrong PIN. 1 try left, then you are signed out.',
    wrongPin_other: 'Wrong PIN. {{count}} tries left.',
  },
  forgot: {
    label: 'Forgot PIN',
    title: 'Forgot your PIN?',
    message:
      'Sign out, then sign in with your username and password to choose a new PIN.',
    cancel: 'Try my PIN again',
  },
  change: {
    title: 'Change PIN',
    currentTitle: 'Enter your current PIN',
    newTitle: 'Choose a new PIN',
    saved: 'Your PIN has been changed',
  },
  signOutReasons: {
    expired: 'Your session has ended. Please sign in again.',
    forgotPin: 'Sign in to choose a new PIN.',
    pinAttempts:
      'The PIN was wrong 5 times, so we signed you out. Sign in to choose a new PIN.',
  },
} as const;
