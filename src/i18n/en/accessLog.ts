export const accessLog = {
  privacy: 'Privacy',
  title: 'Access log',
  description: 'Who opened or changed which record',
  proxyRole: 'Parent or carer',
  opened: 'Viewed: {{subjects}}',
  changed: 'Added or changed: {{subjects}}',
  subjects: {
    thread: 'Messages',
    attachment: 'Photos and files',
    record: 'Medical record',
    repeatRequest: 'Repeat requests',
    triageSession: 'Triage answers',
    appointment: 'Appointments',
    profile: 'Personal details',
  },
  viewers: {
    title: 'Who viewed my record',
    proxyTitle: 'Who viewed this record',
    intro:
      'These people opened or changed this record. Anything unexpected? Ask your practice.',
    emptyTitle: 'Nobody else yet',
    emptyMessage:
      'When someone at your practice opens or changes this record, you will see it here.',
  },
  filter: {
    title: 'Filter',
    activeCount: 'Filter ({{count}})',
    patient: 'Patient',
    choosePatient: 'Choose a patient',
    staff: 'Staff member',
    subject: 'Part of the record',
    fromDate: 'From',
    toDate: 'Up to and including',
    all: 'All',
    apply: 'Show entries',
    clear: 'Clear filter',
  },
  empty: {
    title: 'No entries',
    message:
      'An entry appears each time someone opens or changes a patient’s data.',
    filteredMessage: 'No entry matches this filter.',
  },
  export: {
    label: 'Export CSV',
    fileName: 'access-log.csv',
    done: 'The export is saved',
  },
  errors: {
    export_too_large:
      'An export holds up to 50,000 entries. Choose a shorter period or one patient.',
  },
} as const;
