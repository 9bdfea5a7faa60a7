export const admin = {
  title: 'Administration',
  saved: 'Changes saved',
  staff: {
    title: 'Staff',
    description: 'Colleagues, roles and access',
    currentSection: 'Current staff',
    formerSection: 'Former staff',
    self: '{{name}} (you)',
    deactivated: 'Deactivated',
    chooseTitle: 'Choose a colleague',
    chooseMessage: 'Change their role, issue a new code or end their access.',
  },
  member: {
    title: 'Colleague',
    secondFactor: {
      enrolled: 'Set up',
      pending: 'To be set up at the next sign-in',
      notRequired: 'Off for this practice',
    },
  },
  add: {
    title: 'Add colleague',
    submit: 'Add and show code',
    done: '{{name}} has been added',
  },
  edit: {
    title: 'Change name or role',
  },
  form: {
    name: 'Name',
    nameHint: 'As patients see it, such as Dr M. Visser.',
    role: 'Role',
    roles: {
      assistant: 'Answers messages, plans appointments and prepares repeats.',
      gp: 'Also approves repeats and publishes the record.',
      admin:
        'Manages staff, patient accounts and the practice. Sees no medical data.',
    },
  },
  actions: {
    issueCode: {
      label: 'Issue a new code',
      description: 'For a lost code or a forgotten password',
      title: 'New code for {{name}}?',
      message:
        'Any earlier code stops working. With the new code, {{name}} chooses a new password.',
      confirm: 'Issue code',
    },
    resetSecondFactor: {
      label: 'Reset two-step sign-in',
      description: 'For a new or lost phone',
      title: 'Reset two-step sign-in?',
      message:
        '{{name}} is signed out everywhere and sets it up again at the next sign-in. Make sure that the request really comes from them.',
      confirm: 'Reset and sign out',
      done: 'Two-step sign-in has been reset',
    },
    deactivate: {
      label: 'Deactivate',
      description: 'Ends access at once',
      title: 'Deactivate {{name}}?',
      message:
        '{{name}} is signed out everywhere, and their conversations return to the shared inbox. Booked appointments stay in the schedule: move them if needed.',
      confirm: 'Deactivate account',
      done: '{{name}} is deactivated',
    },
    reactivate: {
      label: 'Reactivate',
      description: 'Gives access again',
      title: 'Reactivate {{name}}?',
      message:
        '{{name}} can sign in again with their old password, or with a new code from you.',
      confirm: 'Reactivate account',
      done: '{{name}} has access again',
    },
  },
  practice: {
    title: 'Edit practice details',
    description: 'Phone numbers, opening hours and security',
    contact: 'Contact',
    name: 'Practice name',
    address: 'Address',
    phone: 'Phone number',
    outOfHoursPhone: 'Out-of-hours number',
    outOfHoursHint: 'Patients are offered this number while you are closed.',
    phoneInvalid: 'Enter a phone number, such as 030 555 0142.',
    replyTime: 'Reply time',
    replyTimeLabel: 'Within how many working days do patients get a reply?',
    security: 'Security',
    secondFactorHint: 'Staff also enter a code from an authenticator app.',
    noHours:
      'Patients cannot see yet when you are open, or whom to call when you are closed.',
    setHours: 'Set opening hours',
    dayHours: 'Opening hours on {{day}}',
    opens: 'From',
    closes: 'Until',
    addPeriod: 'Add a period',
    removePeriod: 'Remove last period',
    overlap: 'Start after the previous period.',
    closesTooEarly: 'Choose a time after opening.',
    turnOn: {
      title: 'Turn on two-step sign-in?',
      message:
        'All staff, including you, are signed out now. Everyone needs an authenticator app to sign in again.',
      confirm: 'Turn on and sign out',
    },
    turnOff: {
      title: 'Turn off two-step sign-in?',
      message:
        'A password alone will then give access to your patients’ medical data.',
      confirm: 'Turn off and save',
    },
  },
  errors: {
    last_admin:
      'The practice needs an admin. First give the admin role to a colleague who has activated their account.',
    staff_limit_reached:
      'A practice can have 200 active staff. Deactivate someone first.',
  },
} as const;
