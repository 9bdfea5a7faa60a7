import type {summary as english} from '../en/summary';
import type {Translation} from '../translation';

export const summary: Translation<typeof english> = {
  allergies: 'Allergieën',
  medications: 'Medicatie',
  episodes: 'Episodes',
  nextAppointment: 'Volgende afspraak',
  noneRecorded: 'Niets vastgelegd',
  nonePlanned: 'Niets gepland',
  book: 'Afspraak voor {{name}}',
  openPatient: 'Patiëntpagina openen',
};
