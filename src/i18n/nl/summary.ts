import type {summary as english} from '../en/summary';
import type {Translation} from '../translation';

export const summary: Translation<typeof english> = {
  allergies: 'Allergieën',
  medications: 'Medicatie',
  episodes: 'Klachten (episodes)',
  nextAppointment: 'Volgende afspraak',
  noneRecorded: 'Niets vastgelegd',
  nonePlanned: 'Niets gepland',
  book: 'Afspraak voor {{name}}',
  openRecord: 'Dossier openen',
  openPatient: 'Patiëntpagina openen',
};
