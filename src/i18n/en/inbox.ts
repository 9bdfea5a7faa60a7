export const inbox = {
  title: 'Inbox',
  loadFailed: 'We could not load the conversations',
  filterLabel: 'Show conversations',
  filters: {
    open: 'Open',
    mine: 'Mine',
    gp: 'GP',
    answered: 'Answered',
    closed: 'Closed',
  },
  unsent_one: '1 message was not sent. Check it.',
  unsent_other: '{{count}} messages were not sent. Check them.',
  archive: {
    title: 'Find a conversation',
    open: 'Answered and closed',
    search: 'Search conversations',
    searchPlaceholder: 'Name, number or subject',
  },
  empty: {
    showOpen: 'Show all open conversations',
    open: {
      title: 'Nobody is waiting',
      message: 'New messages appear here as soon as they arrive.',
    },
    mine: {
      title: 'Nothing is waiting for you',
      message:
        'Conversations that you claim, or that are forwarded to you, appear here.',
    },
    gp: {
      title: 'Nothing is waiting for a GP',
      message: 'Questions for the GP and forwarded conversations appear here.',
    },
    answered: {
      title: 'No answered conversations',
      message: 'A conversation stays here for 14 days after the last reply.',
    },
    closed: {
      title: 'No closed conversations',
      message:
        'Conversations move here when you close them, or 14 days after the last reply.',
    },
    search: {
      title: 'No conversations found',
      message:
        'Try part of the name, the date of birth, the patient number or a word from the subject.',
    },
  },
  placeholder: {
    title: 'Choose a conversation',
    message: 'Its messages appear here.',
    start: 'Open the next conversation',
  },
  row: {
    waiting: 'waiting {{duration}}',
    age_one: '{{count}} year old',
    age_other: '{{count}} years old',
    from: '{{name}}: {{text}}',
    attachments_one: '1 attachment',
    attachments_other: '{{count}} attachments',
  },
  tags: {
    forGp: 'For GP',
    forwarded: 'Forwarded',
    forwardedToGp: 'Forwarded to GP',
    fromTriage: 'From triage',
    mine: 'Mine',
    draft: 'Draft',
    unassigned: 'Unassigned',
    read: 'Reply read',
    unread: 'Reply not read yet',
    closed: 'Closed',
  },
  thread: {
    title: 'Conversation',
    summary: 'Patient summary',
    triageAnswers: 'From triage. Show the answers',
    showActions: 'Status and actions',
    hideActions: 'Hide actions',
    claim: 'Claim',
    takeOver: 'Take over',
    release: 'Release',
    forward: 'Forward',
    close: 'Close',
    next: 'Next: {{name}}',
    noNext: 'Nothing else is waiting for you',
    closed: 'This conversation is closed.',
    closedWithDraft:
      'This conversation is closed. You can send what you typed as a new message.',
  },
  reply: {
    modeLabel: 'Type of message',
    modes: {reply: 'Reply', note: 'Internal note'},
    shortModes: {reply: 'Reply', note: 'Note'},
    placeholder: 'Reply to {{name}}',
    notePlaceholder: 'Note for colleagues',
  },
  forward: {
    title: 'Forward to',
    anyone: {gp: 'Any GP', assistant: 'Any assistant'},
    noteHint: 'The patient does not see this.',
    submit: 'Forward conversation',
    colleaguesFailed: 'We could not load your colleagues’ names.',
    done: {
      gp: 'Forwarded to the GPs',
      assistant: 'Forwarded to the assistants',
    },
    doneNamed: 'Forwarded to {{name}}',
  },
  close: {
    title: 'Close this conversation?',
    message:
      '{{name}} can still read it and start a new one. It cannot be reopened.',
    waitingTitle: 'Close without an answer?',
    waitingMessage:
      '{{name}} is still waiting for an answer. A closed conversation cannot be reopened.',
    confirm: 'Close conversation',
    cancel: 'Keep it open',
    done: 'Conversation with {{name}} closed',
    unseen: 'Not closed: a new message has arrived. Read it first.',
    unsent: 'Not closed: a message of yours has not been sent yet.',
  },
  newThread: {
    title: 'New message',
    choosePatient: 'Write to a patient',
    recipient: 'To {{name}}',
    unreachable: '{{name}} cannot get messages',
    subject: 'Subject',
    message: 'Message',
  },
  templates: {
    title: 'Reply templates',
    subtitle: 'Shared by the whole practice',
    open: 'Templates',
    use: 'Use a template',
    manage: 'Edit templates',
    add: 'New template',
    editTitle: 'Edit template',
    emptyTitle: 'No templates yet',
    emptyMessage:
      'Save the replies that you often write, for you and your colleagues.',
    name: 'Name',
    nameHint: 'Only colleagues see this.',
    text: 'Text',
    textHint: 'Write {name} where the patient’s first name should go.',
    saved: 'Template saved',
    delete: 'Delete template',
    deleteTitle: 'Delete this template?',
    deleteMessage: '“{{title}}” will be deleted for the whole practice.',
    keep: 'Keep template',
    deleted: 'Template deleted',
  },
  errors: {
    unseen_messages:
      'A new message arrived before yours was sent. Read it first.',
    assignee_changed:
      'A colleague has just claimed or forwarded this conversation.',
    assignee_unavailable:
      'This colleague cannot answer messages. Choose someone else.',
    patient_unreachable:
      'This patient does not use the app and nobody uses it for them. Please phone them.',
    template_limit_reached: 'The practice has 100 templates. Delete one first.',
  },
} as const;
