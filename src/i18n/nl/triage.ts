import type {triage as english} from '../en/triage';
import type {Translation} from '../translation';

export const triage: Translation<typeof english> = {
  title: 'Klachtencheck',
  levels: {
    selfcare: 'Zelfzorg',
    chat: 'Bericht',
    book: 'Afspraak',
    callPractice: 'Nu bellen',
    emergency: 'Spoed: 112',
  },
  question: {
    number: 'Vraag {{number}}',
    progress: 'Voortgang',
    chooseFirst: 'Passen er meer antwoorden? Kies dan het bovenste.',
    noneHint: '‘{{label}}’ staat onderaan.',
    answerMissing: 'Kies eerst een antwoord.',
  },
  stop: {
    label: 'Klachtencheck stoppen',
    title: 'Stoppen met de vragen?',
    message: 'U krijgt dan geen advies en uw antwoorden worden niet bewaard.',
    confirm: 'Stoppen',
    cancel: 'Verder met de vragen',
  },
  emergency: {
    title: 'Bel nu 112',
    message: 'Uit uw antwoord blijkt dat er misschien direct hulp nodig is.',
    instructionsTitle: 'Terwijl u belt',
    instructions: {
      location: 'Zeg waar u bent',
      door: 'Doe de voordeur van het slot als dat kan',
      driving: 'Ga niet zelf rijden',
    },
  },
  crisisLine: {
    title: 'Praat met 113',
    message:
      'U hoeft dit niet alleen te doen. 113 Zelfmoord\u00ADpreventie luistert dag en nacht, anoniem. Bellen met 0800-0113 is gratis en chatten kan op 113.nl.',
  },
  outcome: {
    selfcare: {
      title: 'U kunt dit thuis zelf aanpakken',
      message:
        'Uw antwoorden laten geen alarmsignalen zien. De adviezen hieronder kunnen helpen.',
    },
    chat: {
      title: 'Stuur de praktijk een bericht',
      message:
        'Dit kan waarschijnlijk zonder bezoek. Uw antwoorden staan al in het bericht en u kunt een foto toevoegen.',
    },
    book: {
      title: 'Maak een afspraak',
      message:
        'Het is verstandig hier de komende dagen naar te laten kijken. Geen geschikte tijd? Bel dan de praktijk.',
    },
    callPractice: {
      title: 'Bel nu de praktijk',
      message:
        'Dit moet vandaag beoordeeld worden. Bel {{practice}} en zeg dat het dringend is. Wacht niet op antwoord in de app.',
    },
    callOutOfHours: {
      title: 'Bel nu de huisartsenpost',
      message:
        '{{practice}} is gesloten en dit kan niet wachten tot de praktijk opengaat. Houd de medicijnlijst bij de hand.',
    },
    noteTitle: 'Belangrijk',
    adviceTitle: 'Wat u zelf kunt doen',
    contactIfTitle: 'Wanneer neemt u contact op?',
    contactAnyway: 'Wilt u toch contact met de praktijk?',
    otherRoutes: 'Liever op een andere manier?',
    chatAction: 'Bericht schrijven',
    bookAction: 'Tijd kiezen',
    phoneAction: 'Telefoon en openingstijden',
    backToHome: 'Terug naar Start',
    disclaimer:
      'Dit is een advies, geen diagnose. Wordt het erger of bent u ongerust? Bel dan de praktijk.',
    urgentDisclaimer:
      'Dit is een advies, geen diagnose. Wordt het snel erger? Bel dan 112.',
    saveFailed: 'De praktijk heeft uw antwoorden niet ontvangen',
  },
  handOver: {
    introduction: 'Mijn antwoorden op de klachtencheck:',
  },
  review: {
    title: 'Triage beoordelen',
    filter: 'Tonen',
    urgentCount_one: '1 is dringend',
    urgentCount_other: '{{count}} zijn dringend',
    unreviewed: {
      label: 'Te beoordelen',
      emptyTitle: 'Niets te beoordelen',
      emptyMessage:
        'Als de triage een patiënt adviseert contact op te nemen of 112 te bellen, komen de antwoorden hier.',
    },
    reviewed: {
      label: 'Beoordeeld',
      emptyTitle: 'Nog niets beoordeeld',
      emptyMessage:
        'Open een uitkomst onder Te beoordelen en markeer die als beoordeeld.',
    },
    placeholderTitle: 'Kies een uitkomst',
    placeholderMessage: 'De vragen en antwoorden verschijnen hier.',
  },
  session: {
    title: 'Uitkomst triage',
    answered: 'Ingevuld: {{time}}',
    answeredByProxy: 'Ingevuld door {{name}}: {{time}}',
    reviewedBy: 'Beoordeeld door {{name}}: {{time}}',
    advised: {
      emergency: 'Advies gekregen om 112 te bellen',
      callPractice: 'Advies gekregen om meteen te bellen',
    },
    callUnknown:
      'De app weet niet of er gebeld is. Ga na of de patiënt hulp heeft gekregen.',
    noPhone:
      'In Nabij staat geen telefoonnummer van deze patiënt. Zoek het op in uw eigen systeem.',
    noFollowUp: 'Hier is nog geen bericht of afspraak uit gekomen.',
    openThread: 'Gekoppeld gesprek',
    openAppointment: 'Gekoppelde afspraak',
    openCancelledAppointment: 'Afgezegde afspraak',
    openPatient: 'Patiëntpagina',
    answers: 'Antwoorden',
    showOptions: 'Alle opties tonen',
    hideOptions: 'Andere opties verbergen',
    notChosen: 'Niet gekozen: {{option}}',
    messagePatient: 'Bericht sturen',
    markReviewed: 'Markeren als beoordeeld',
  },
  questionSet: {
    title: 'Triagevragen',
    menuDescription: 'Lezen en publiceren',
    version: 'Versie {{id}}',
    published: 'Gepubliceerd',
    unpublished: 'Niet gepubliceerd',
    inUse:
      'Patiënten gebruiken versie {{id}}, die {{name}} op {{date}} heeft gepubliceerd.',
    notInUse:
      'Tot een huisarts deze vragenlijst publiceert, krijgen patiënten alleen de vragen over alarmsignalen en de manieren om de praktijk te bereiken.',
    rules:
      'Het meest urgente antwoord bepaalt de uitkomst. Een spoedantwoord beëindigt de triage meteen, en een vraag die de urgentie niet kan verhogen wordt overgeslagen.',
    warningTitle: 'Niet klinisch gevalideerd',
    warningMessage:
      'De standaard\u00ADvragenlijst is door een AI-model geschreven op basis van openbare richtlijnen. Triagesoftware kan in de EU een medisch hulpmiddel zijn. Lees elk onderdeel voordat u publiceert.',
    flows: 'Onderdelen van de vragenlijst',
    placeholderTitle: 'Kies een onderdeel',
    placeholderMessage: 'De vragen, uitkomsten en adviezen verschijnen hier.',
    minimumOutcome: 'Uitkomst als geen antwoord urgenter is',
    advice: 'Getoond bij zelfzorg',
    crisisLine: 'Toont 113',
    note: 'Getoond bij de uitkomst: {{note}}',
    fromAge: 'Vanaf {{age}}',
    underAge: 'Onder {{age}}',
    months_one: '1 maand',
    months_other: '{{count}} maanden',
    years_one: '1 jaar',
    years_other: '{{count}} jaar',
  },
  publish: {
    label: 'Publiceren voor patiënten',
    title: 'Deze vragenlijst publiceren?',
    message:
      'U bevestigt dat u de vragenlijst hebt gelezen en dat de praktijk achter de adviezen staat. Uw naam wordt vastgelegd.',
    confirm: 'Publiceren',
    cancel: 'Verder lezen',
    success: 'De vragenlijst is gepubliceerd.',
  },
  errors: {
    invalid_triage_answers:
      'De vragen zijn gewijzigd. Het advies op dit scherm blijft gelden.',
    triage_set_outdated:
      'Er is een nieuwere versie. Lees die voordat u publiceert.',
  },
};
