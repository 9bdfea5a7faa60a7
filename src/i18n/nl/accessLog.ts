import type {accessLog as english} from '../en/accessLog';
import type {Translation} from '../translation';

export const accessLog: Translation<typeof english> = {
  privacy: 'Privacy',
  title: 'Toegangslog',
  description: 'Wie welk dossier opende of wijzigde',
  proxyRole: 'Ouder of mantelzorger',
  opened: 'Bekeken: {{subjects}}',
  changed: 'Toegevoegd of gewijzigd: {{subjects}}',
  subjects: {
    thread: 'Berichten',
    attachment: 'Foto’s en bestanden',
    record: 'Medisch dossier',
    repeatRequest: 'Herhaalrecepten',
    triageSession: 'Klachtencheck',
    appointment: 'Afspraken',
    profile: 'Persoonsgegevens',
  },
  viewers: {
    title: 'Wie bekeek mijn dossier',
    proxyTitle: 'Wie bekeek dit dossier',
    intro:
      'Deze mensen openden of wijzigden dit dossier. Herkent u iets niet? Vraag het uw praktijk.',
    emptyTitle: 'Nog niemand anders',
    emptyMessage:
      'Als iemand van uw praktijk dit dossier opent of wijzigt, ziet u dat hier.',
  },
  filter: {
    title: 'Filter',
    activeCount: 'Filter ({{count}})',
    patient: 'Patiënt',
    choosePatient: 'Kies een patiënt',
    staff: 'Medewerker',
    subject: 'Onderdeel van het dossier',
    fromDate: 'Vanaf',
    toDate: 'Tot en met',
    all: 'Alle',
    apply: 'Resultaten tonen',
    clear: 'Filter wissen',
  },
  empty: {
    title: 'Geen resultaten',
    message:
      'Als iemand gegevens van een patiënt opent of wijzigt, ziet u dat hier.',
    filteredMessage: 'Niets past bij dit filter.',
  },
  export: {
    label: 'CSV exporteren',
    fileName: 'toegangslog.csv',
    done: 'De export is opgeslagen',
  },
  errors: {
    export_too_large:
      'Een export bevat maximaal 50.000 regels. Kies een kortere periode of één patiënt.',
  },
};
