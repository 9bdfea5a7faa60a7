import type {settings as english} from '../en/settings';
import type {Translation} from '../translation';

export const settings: Translation<typeof english> = {
  tabs: {
    Home: 'Start',
    Chat: 'Chat',
    Appointments: 'Afspraken',
    Settings: 'Instellingen',
    Inbox: 'Inbox',
    Schedule: 'Agenda',
    Repeats: 'Recepten',
    Patients: 'Patiënten',
    More: 'Meer',
  },
  username: 'Gebruikersnaam: {{username}}',
  groups: {
    display: 'Weergave',
    security: 'Beveiliging',
    yourPractice: 'Uw praktijk',
  },
  notifications: {
    label: 'Meldingen',
    description: 'Er staat nooit medische informatie in.',
    blocked: 'Dit apparaat staat meldingen van Nabij nog niet toe.',
    allow: 'Meldingen toestaan',
  },
  language: {
    label: 'Taal',
    device: 'Automatisch',
    en: 'English',
    nl: 'Nederlands',
  },
  textSize: {
    label: 'Tekstgrootte',
    standard: 'Standaard',
    large: 'Groot',
    extraLarge: 'Extra groot',
  },
  privacyStatement: {
    label: 'Privacy\u00ADverklaring',
    description: 'Opent in uw browser.',
    failed:
      'Dit apparaat heeft geen browser om de privacyverklaring te openen.',
  },
  signOut: {
    label: 'Uitloggen',
    title: 'Wilt u uitloggen?',
    message:
      'Uw pincode en concepten worden van dit apparaat gewist. Om weer in te loggen hebt u uw gebruikersnaam en wachtwoord nodig.',
    cancel: 'Ingelogd blijven',
    unsentWarning_one:
      '1 bericht is nog niet verstuurd. Het gaat verloren als u nu uitlogt.',
    unsentWarning_other:
      '{{count}} berichten zijn nog niet verstuurd. Ze gaan verloren als u nu uitlogt.',
  },
  practice: {
    title: 'Praktijkgegevens',
    address: 'Adres',
    code: 'Praktijkcode',
    openingHours: 'Openingstijden',
    today: '{{weekday}} (vandaag)',
    closed: 'gesloten',
    outOfHours: 'Huisartsenpost',
    outOfHoursMessage:
      'Voor spoed die niet kan wachten tot de praktijk opengaat.',
  },
  opening: {
    openUntil: 'Open tot {{time}}',
    opensToday: 'Gesloten, open om {{time}}',
    opensTomorrow: 'Gesloten, morgen open om {{time}}',
    opensOnWeekday: 'Gesloten, {{weekday}} open om {{time}}',
  },
  weekdays: {
    '1': 'maandag',
    '2': 'dinsdag',
    '3': 'woensdag',
    '4': 'donderdag',
    '5': 'vrijdag',
    '6': 'zaterdag',
    '7': 'zondag',
  },
  emergency: {
    title: 'Nu hulp nodig?',
    call: 'Bel {{phoneNumber}}',
    dangerTitle: 'Bij levensgevaar',
    dangerMessage:
      'Zoals pijn op de borst, ernstige benauwdheid, tekenen van een beroerte of iemand die niet wakker wordt.',
    urgentTitle: 'Spoed, maar geen levensgevaar',
    practiceMessage: 'Bel {{name}}.',
    outOfHoursMessage: '{{name}} is nu gesloten. Bel de huisartsenpost.',
    noAnswerTitle: 'Geen gehoor?',
    noAnswerMessage: 'Bel op een feestdag de huisartsenpost.',
    unknownPracticeMessage:
      'Spoed, maar geen levensgevaar? Bel uw eigen praktijk, of de huisartsenpost als de praktijk gesloten is.',
    disclaimer:
      'Nabij is niet voor spoed. Berichten worden niet meteen gelezen.',
    noDialler:
      'Met dit apparaat kunt u niet bellen. Bel {{phoneNumber}} met een telefoon.',
  },
  failure: {
    title: 'Er ging iets mis',
    message:
      'Probeer het opnieuw. Blijft het misgaan? Sluit Nabij en open de app opnieuw, of bel uw praktijk.',
  },
};
