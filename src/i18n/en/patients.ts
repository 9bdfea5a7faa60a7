export const patients = {
  title: 'Patients',
  number: 'no.\u00a0{{patientNumber}}',
  deactivated: 'Deactivated',
  search: {
    label: 'Search patients',
    placeholder: 'Name, birth date, number',
    noMatch: {
      title: 'No patient found',
      message:
        'Try the first letters of the name, or the date of birth, such as 1\u20113\u20111952.',
    },
    noPatients: {
      title: 'No patients yet',
      message:
        'Add your first patient. An admin can import everyone at once under More.',
    },
  },
  choose: {
    title: 'Choose a patient',
    message: 'Search by name, date of birth or patient number.',
  },
  fields: {
    givenName: 'First name',
    familyName: 'Last name',
    birthDate: 'Date of birth',
    patientNumber: 'Patient number',
    phone: 'Phone number',
    email: 'Email',
    pharmacyName: 'Pharmacy',
  },
  form: {
    familyNameHint: 'With any prefix, such as van der Berg.',
    numberHint: 'From your own system. Not the citizen service number (BSN).',
    phoneHint: 'For a child, the number of a parent.',
    birthDateOutOfRange: 'Enter a date between 1900 and today.',
    invalidNumber: 'Use only letters, digits, dots, dashes and slashes.',
    invalidEmail: 'Enter an email address, such as name@example.nl.',
  },
  add: {
    title: 'Add patient',
    invite: 'Issue an activation code now',
    inviteHint: 'The code is valid for 14 days.',
    childHint:
      'A child under 12 needs no account. Give a parent access instead.',
    done: '{{name}} has been added',
    notInvited:
      'On the patient’s page you can issue a code or give a family member access.',
    open: 'Open patient page',
  },
  duplicates: {
    title: 'Already registered?',
    message_one: 'This patient has similar details. Check before you add.',
    message_other: 'These patients have similar details. Check before you add.',
    addAnyway: 'Add as a new patient',
  },
  edit: {title: 'Edit details', done: 'Details saved'},
  quickActions: {message: 'Message', book: 'Book', record: 'Record'},
  page: {
    tabsLabel: 'Show',
    tabs: {care: 'Care', account: 'Account'},
    sections: {
      threads: 'Conversations',
      appointments: 'Appointments',
      repeats: 'Repeat requests',
    },
    deactivatedNotice:
      'This patient cannot use Nabij and gets no messages. The record is kept.',
    noThreads: 'No conversations yet.',
    olderThreads: 'Show older conversations',
    details: 'Details',
    notRecorded: 'Not recorded',
    appAccess: 'App access',
    noAccount: 'No account yet',
    signedInOn: 'Signed in on',
    deviceCount_one: '{{count}} device',
    deviceCount_other: '{{count}} devices',
    code: {
      pending: 'Not used yet, valid until {{date}}',
      locked: 'Locked after 3 wrong tries',
      expired: 'Expired on {{date}}',
    },
  },
  actions: {
    invite: {
      label: 'Issue activation code',
      description: 'Read it out or print the letter',
      title: 'Issue a code for {{name}}?',
      message:
        'The code gives access to the medical record. First check who you are giving it to.',
      confirm: 'Issue code',
    },
    replaceCode: {
      label: 'Issue new activation code',
      description: 'Read it out or print the letter',
      title: 'Issue a new code for {{name}}?',
      message:
        'The earlier code stops working. First check who you are giving the new one to.',
      confirm: 'Issue code',
    },
    resetPassword: {
      label: 'Issue new activation code',
      description: 'For a forgotten password',
      title: 'Issue a new code for {{name}}?',
      message:
        'The code sets a new password and keeps all messages. First check who you are giving it to.',
      confirm: 'Issue code',
    },
    signOut: {
      label: 'Sign out all devices',
      description: 'For a lost or stolen phone',
      title: 'Sign {{name}} out everywhere?',
      message: 'They can sign in again with their username and password.',
      confirm: 'Sign out everywhere',
      done: 'All devices are signed out',
    },
    deactivate: {
      label: 'Deactivate patient',
      description: 'When someone leaves the practice or has died',
      title: 'Deactivate {{name}}?',
      message:
        'The patient and their family lose access at once. Future appointments are cancelled. The record is kept.',
      confirm: 'Deactivate',
      done: 'Patient deactivated',
    },
    reactivate: {
      label: 'Reactivate patient',
      description: 'Gives access to Nabij again',
      title: 'Reactivate {{name}}?',
      message:
        'They can sign in with their existing password. Family access that has not ended works again too.',
      confirm: 'Reactivate',
      done: 'Patient reactivated',
    },
  },
  letters: {
    title: 'Activation letters',
    printOne: 'Print letter',
    fileName: 'activation-letters.pdf',
    singleFileName: 'activation-letter.pdf',
    groupLabel: 'Who gets a letter',
    groups: {
      notInvited: 'No code yet',
      lapsed: 'Expired or locked',
      pending: 'Not activated yet',
    },
    hints: {
      notInvited:
        'Each letter holds a code that is valid for 14 days. Children under 12 are not listed.',
      lapsed: 'Each letter holds a new code that is valid for 14 days.',
      pending:
        'These patients have a valid code. It stops working when you create a new letter.',
    },
    selectAll: 'Select everyone ({{totalCount}})',
    selectFirst: 'Select the first {{size}} of {{totalCount}}',
    create_one: 'Create {{count}} letter',
    create_other: 'Create {{count}} letters',
    emptyTitle: 'No patients in this group',
    emptyMessage: 'Choose another group, or change your search.',
    ready_one: '{{count}} letter is ready',
    ready_other: '{{count}} letters are ready',
    readyMessage:
      'Print or save the PDF now: we cannot show these codes again. Keep it away from others.',
    print: 'Print or share',
    save: 'Save PDF',
    saved: 'PDF saved',
    exportFailed: 'That did not work. Try again, or use the other button.',
    more: 'Create more letters',
    leave: {
      title: 'Leave without printing?',
      message:
        'You cannot open this PDF again. To create new letters for these patients, choose “{{group}}”.',
      confirm: 'Leave without printing',
      cancel: 'Back to the letters',
    },
  },
  errors: {
    patient_number_taken: 'Another patient already has this patient number.',
    code_replaced: 'This code is no longer valid. Issue a new one.',
  },
} as const;
