export const settings = {
  tabs: {
    Home: 'Home',
    Chat: 'Chat',
    Appointments: 'Appointments',
    Settings: 'Settings',
    Inbox: 'Inbox',
    Schedule: 'Schedule',
    Repeats: 'Repeats',
    Patients: 'Patients',
    More: 'More',
  },
  username: 'Username: {{username}}',
  groups: {
    display: 'Display',
    security: 'Security',
    yourPractice: 'Your practice',
  },
  notifications: {
    label: 'Notifications',
    description: 'They never contain medical details.',
    blocked: 'This device does not allow notifications from Nabij yet.',
    allow: 'Allow notifications',
  },
  language: {
    label: 'Language',
    device: 'Same as device',
    en: 'English',
    nl: 'Nederlands',
  },
  textSize: {
    label: 'Text size',
    standard: 'Standard',
    large: 'Large',
    extraLarge: 'Extra large',
  },
  privacyStatement: {
    label: 'Privacy statement',
    description: 'Opens in your browser.',
    failed: 'This device has no browser to open the privacy statement.',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'Your PIN and drafts are removed from this device. You will need your username and password to sign in again.',
    cancel: 'Stay signed in',
    unsentWarning_one:
      '1 message has not been sent yet. It is lost if you sign out now.',
    unsentWarning_other:
      '{{count}} messages have not been sent yet. They are lost if you sign out now.',
  },
  practice: {
    title: 'Practice details',
    address: 'Address',
    code: 'Practice code',
    openingHours: 'Opening hours',
    today: '{{weekday}} (today)',
    closed: 'Closed',
    outOfHours: 'Out-of-hours service',
    outOfHoursMessage:
      'For urgent care that cannot wait until the practice opens.',
  },
  opening: {
    openUntil: 'Open until {{time}}',
    opensToday: 'Closed, opens at {{time}}',
    opensTomorrow: 'Closed, opens tomorrow at {{time}}',
    opensOnWeekday: 'Closed, opens {{weekday}} at {{time}}',
  },
  weekdays: {
    '1': 'Monday',
    '2': 'Tuesday',
    '3': 'Wednesday',
    '4': 'Thursday',
    '5': 'Friday',
    '6': 'Saturday',
    '7': 'Sunday',
  },
  emergency: {
    title: 'Need help now?',
    call: 'Call {{phoneNumber}}',
    dangerTitle: 'A life is in danger',
    dangerMessage:
      'Such as chest pain, severe trouble breathing, signs of a stroke or someone who does not wake up.',
    urgentTitle: 'Urgent, but no life is in danger',
    practiceMessage: 'Call {{name}}.',
    outOfHoursMessage: '{{name}} is closed now. Call the out-of-hours service.',
    noAnswerTitle: 'No answer?',
    noAnswerMessage: 'On a public holiday, call the out-of-hours service.',
    unknownPracticeMessage:
      'Urgent, but no life is in danger? Call your own practice, or the out-of-hours service when it is closed.',
    disclaimer:
      'Nabij is not for emergencies. Messages are not read straight away.',
    noDialler:
      'This device cannot make calls. Call {{phoneNumber}} from a phone.',
  },
  failure: {
    title: 'Something went wrong',
    message:
      'Please try again. If it keeps happening, close Nabij and open it again, or call your practice.',
  },
} as const;
