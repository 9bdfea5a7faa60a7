import type {home as english} from '../en/home';
import type {Translation} from '../translation';

export const home: Translation<typeof english> = {
  title: 'Nabij',
  greetings: {
    morning: 'Goedemorgen',
    afternoon: 'Goedemiddag',
    evening: 'Goedenavond',
    proxy: 'U regelt de zorg voor',
  },
  unreadMessages_one: 'ongelezen\nbericht',
  unreadMessages_other: 'ongelezen\nberichten',
  unreadForSelf_one: '1 ongelezen bericht voor uzelf',
  unreadForSelf_other: '{{count}} ongelezen berichten voor uzelf',
  unreadForOther_one: '1 ongelezen bericht voor {{name}}',
  unreadForOther_other: '{{count}} ongelezen berichten voor {{name}}',
  readyMedicines_one: 'medicijn\nligt klaar',
  readyMedicines_other: 'medicijnen\nliggen klaar',
  tiles: {
    chat: 'Chat',
    triage: 'Klachtencheck',
    appointments: 'Afspraken',
    prescriptions: 'Recepten',
    record: 'Dossier',
    practice: 'Praktijk',
  },
  nextAppointment: 'Volgende afspraak',
  noAppointment: 'Geen afspraken gepland',
  bookAppointment: 'Afspraak maken',
  loadFailed: 'We konden uw overzicht niet laden',
};
