export const triage = {
  title: 'Triage',
  levels: {
    selfcare: 'Self-care',
    chat: 'Message',
    book: 'Appointment',
    callPractice: 'Call now',
    emergency: 'Emergency: 112',
  },
  question: {
    number: 'Question {{number}}',
    progress: 'Progress',
    chooseFirst: 'If more than one fits, choose the first.',
    noneHint: '“{{label}}” is at the bottom.',
    answerMissing: 'Choose an answer first.',
  },
  stop: {
    label: 'Stop triage',
    title: 'Stop the questions?',
    message: 'You will get no advice, and your answers are not saved.',
    confirm: 'Stop',
    cancel: 'Keep answering',
  },
  emergency: {
    title: 'Call 112 now',
    message: 'Your answer means that help may be needed right away.',
    instructionsTitle: 'While you call',
    instructions: {
      location: 'Say where you are',
      door: 'Unlock the front door if you can',
      driving: 'Do not drive yourself',
    },
  },
  crisisLine: {
    title: 'Talk to 113',
    message:
      'You do not have to face this alone. 113 Suicide Prevention listens day and night, anonymously. Calling 0800-0113 is free, and you can chat at 113.nl.',
  },
  outcome: {
    selfcare: {
      title: 'You can look after this at home',
      message: 'Your answers show no warning signs. The advice below can help.',
    },
    chat: {
      title: 'Send the practice a message',
      message:
        'This can probably be sorted out without a visit. Your answers are already in the message, and you can add a photo.',
    },
    book: {
      title: 'Book an appointment',
      message:
        'It is wise to have this looked at in the coming days. No suitable time? Then call the practice.',
    },
    callPractice: {
      title: 'Call the practice now',
      message:
        'This needs to be assessed today. Call {{practice}} and say that it is urgent. Do not wait for a reply in the app.',
    },
    callOutOfHours: {
      title: 'Call the out-of-hours service now',
      message:
        '{{practice}} is closed, and this should not wait until it opens. Keep a list of the medicines in use at hand.',
    },
    noteTitle: 'Important',
    adviceTitle: 'What you can do',
    contactIfTitle: 'When to get in touch',
    contactAnyway: 'Still want to contact the practice?',
    otherRoutes: 'Other ways to reach us',
    chatAction: 'Write a message',
    bookAction: 'Choose a time',
    phoneAction: 'Phone and opening hours',
    backToHome: 'Back to Home',
    disclaimer:
      'This is advice, not a diagnosis. If it gets worse or you are worried, call the practice.',
    urgentDisclaimer:
      'This is advice, not a diagnosis. If it quickly gets worse, call 112.',
    saveFailed: 'The practice has not received your answers',
  },
  handOver: {
    introduction: 'My answers to the triage questions:',
  },
  review: {
    title: 'Triage review',
    filter: 'Show',
    urgentCount_one: '1 is urgent',
    urgentCount_other: '{{count}} are urgent',
    unreviewed: {
      label: 'To review',
      emptyTitle: 'Nothing to review',
      emptyMessage:
        'When triage advises a patient to get in touch or to call 112, the answers appear here.',
    },
    reviewed: {
      label: 'Reviewed',
      emptyTitle: 'Nothing reviewed yet',
      emptyMessage: 'Open a result under To review and mark it as reviewed.',
    },
    placeholderTitle: 'Choose a result',
    placeholderMessage: 'The questions and answers appear here.',
  },
  session: {
    title: 'Triage result',
    answered: 'Answered: {{time}}',
    answeredByProxy: 'Answered by {{name}}: {{time}}',
    reviewedBy: 'Reviewed by {{name}}: {{time}}',
    advised: {
      emergency: 'Advised to call 112',
      callPractice: 'Advised to call straight away',
    },
    callUnknown:
      'The app cannot tell whether they called. Check that they got help.',
    noPhone:
      'Nabij has no phone number for this patient. Look it up in your own system.',
    noFollowUp: 'No message or appointment has followed from this yet.',
    openThread: 'Linked conversation',
    openAppointment: 'Linked appointment',
    openCancelledAppointment: 'Cancelled appointment',
    openPatient: 'Patient page',
    answers: 'Answers',
    showOptions: 'Show all options',
    hideOptions: 'Hide other options',
    notChosen: 'Not chosen: {{option}}',
    messagePatient: 'Message patient',
    markReviewed: 'Mark reviewed',
  },
  questionSet: {
    title: 'Triage questions',
    menuDescription: 'Read and publish',
    version: 'Version {{id}}',
    published: 'Published',
    unpublished: 'Not published',
    inUse: 'Patients use version {{id}}, which {{name}} published on {{date}}.',
    notInUse:
      'Until a GP publishes this set, patients get only the red-flag questions and the ways to reach the practice.',
    rules:
      'The most urgent answer decides. An emergency answer ends the triage at once, and a question that cannot raise the urgency is skipped.',
    warningTitle: 'Not clinically validated',
    warningMessage:
      'The default set was written by an AI model from public guidance. Triage software may be a medical device in the EU. Read every part before you publish.',
    flows: 'Parts of the set',
    placeholderTitle: 'Choose a part',
    placeholderMessage: 'Its questions, outcomes and advice appear here.',
    minimumOutcome: 'Outcome if no answer is more urgent',
    advice: 'Shown with self-care',
    crisisLine: 'Shows 113',
    note: 'Shown with the outcome: {{note}}',
    fromAge: 'From {{age}}',
    underAge: 'Under {{age}}',
    months_one: '1 month',
    months_other: '{{count}} months',
    years_one: '1 year',
    years_other: '{{count}} years',
  },
  publish: {
    label: 'Publish for our patients',
    title: 'Publish this question set?',
    message:
      'You confirm that you have read it and that the practice stands behind its advice. Your name is recorded.',
    confirm: 'Publish',
    cancel: 'Keep reading',
    success: 'The question set is published.',
  },
  errors: {
    invalid_triage_answers:
      'The questions have changed. The advice on this screen still applies.',
    triage_set_outdated:
      'There is a newer version. Read that one before you publish.',
  },
} as const;
