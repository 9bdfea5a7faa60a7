export const appointments = {
  title: 'Appointments',
  book: 'Book an appointment',
  types: {inPerson: 'At the practice', video: 'Video consult'},
  states: {
    booked: 'Booked',
    cancelled: 'Cancelled',
    completed: 'Completed',
    noShow: 'Missed',
  },
  startsIn: 'In {{count}} min',
  now: 'Now',
  duration: '{{count}}\u00a0minutes',
  list: {
    period: 'Which appointments',
    upcoming: 'Upcoming',
    past: 'Past',
    loadFailed: 'We could not load your appointments',
    empty: {
      upcoming: {
        title: 'No appointments planned',
        message: 'Book a visit or a video consult at a time that suits you.',
      },
      past: {
        title: 'No past appointments',
        message: 'Your appointments appear here once they are over.',
      },
    },
  },
  limit: {
    title: 'You already have {{count}} appointments',
    message:
      'That is the most that you can plan in the app. Cancel one first, or call the practice.',
    showAppointments: 'Show my appointments',
  },
  video: {
    join: 'Join waiting room',
    start: 'Start video call',
  },
  facts: {
    when: 'When',
    with: 'With',
    videoLocation: 'In this app',
    reason: 'Reason',
    patient: 'For',
    previousTime: 'Instead of',
  },
  detail: {
    title: 'Appointment',
    loadFailed: 'We could not load this appointment',
    reschedule: 'Reschedule',
    cancel: 'Cancel appointment',
    changeUntil:
      'You can reschedule or cancel in the app until {{date}} at {{time}}.',
    changeByPhone: 'To reschedule or cancel, please call the practice.',
    cancelledBy: {
      patient: 'This appointment was cancelled in the app.',
      practice: 'The practice has cancelled this appointment.',
    },
    bookAgain: 'Book a new time',
  },
  cancelDialog: {
    title: 'Cancel this appointment?',
    message: '{{dateTime}} with {{name}}.',
    staffMessage:
      '{{dateTime}} with {{name}}. The patient gets a notification.',
    keep: 'Keep appointment',
    done: 'The appointment is cancelled',
  },
  callPrompt: {
    title: 'Please call the practice',
    message:
      'This appointment is less than 24 hours away. The practice can reschedule or cancel it for you by phone.',
  },
  booking: {
    step: 'Step {{index}} of {{total}}',
    offline: 'Booking needs a connection.',
    reasonLabel: 'What is the appointment for?',
    reasonHint: 'A few words are enough.',
    reasonRequired: 'Please say what the appointment is for.',
    staffReasonLabel: 'Reason',
    staffReasonHint: 'The patient can read this in the app.',
    typeLabel: 'Type of appointment',
  },
  calendar: {
    previousWeek: 'Previous week',
    nextWeek: 'Next week',
    noEarlierWeek: 'Earlier weeks have passed.',
    days: 'Day',
    /** A date-fns pattern. */
    weekdayPattern: 'EEE',
    freeCount: '{{count}} free',
    full: 'Full',
    passed: 'Past',
    morning: 'Morning',
    afternoon: 'Afternoon',
    evening: 'Evening',
  },
  picker: {
    title: 'Choose a time',
    moveTitle: 'Reschedule',
    currentTime: 'Now planned for',
    selectTime: 'Choose a time to continue.',
    loadFailed: 'We could not load the times',
    offline: 'Booking needs a connection. Your reason for the visit is saved.',
    emptyWeek: 'No free times this week',
    nextFree: 'The next free time is on {{date}}.',
    showNextFree: 'Show next free time',
    noneLater:
      'There are no later times either. The practice can help by phone.',
    staffNoneLater:
      'There are no later times either. Add slots in the schedule.',
    tryType: {
      inPerson: 'Look for a practice visit',
      video: 'Look for a video consult',
    },
  },
  confirm: {
    title: 'Check and confirm',
    book: 'Confirm appointment',
    move: 'Confirm new time',
    changeByPhone:
      'This appointment is less than 24 hours away. To change it later, you will need to call the practice.',
    patientIsNotified: 'The patient gets a notification.',
    booked: 'The appointment is booked',
    moved: 'The appointment is moved',
  },
  errors: {
    slot_taken: 'Sorry, slot just taken. Please choose another time.',
    slot_unavailable:
      'That time is no longer available. Please choose another.',
    appointment_limit_reached:
      'You have the most appointments that you can plan in the app. Cancel one first, or call the practice.',
    appointment_overlap:
      'There is already an appointment planned at that time. Please go back and choose another time.',
    change_window_closed:
      'This appointment is less than 24 hours away. Please call the practice to change it.',
    appointment_closed:
      'This appointment is cancelled or has already taken place.',
    appointment_not_started: 'This appointment has not started yet.',
    patient_not_bookable:
      'This patient is no longer registered with the practice.',
  },
} as const;
