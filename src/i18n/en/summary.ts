export const summary = {
  allergies: 'Allergies',
  medications: 'Medications',
  episodes: 'Episodes',
  nextAppointment: 'Next appointment',
  noneRecorded: 'None recorded',
  nonePlanned: 'None planned',
  book: 'Book for {{name}}',
  openRecord: 'Open record',
  openPatient: 'Open patient page',
} as const;
