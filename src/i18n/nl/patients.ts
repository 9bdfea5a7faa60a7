import type {patients as english} from '../en/patients';
import type {Translation} from '../translation';

export const patients: Translation<typeof english> = {
  title: 'Patiënten',
  number: 'nr.\u00a0{{patientNumber}}',
  deactivated: 'Gedeactiveerd',
  search: {
    label: 'Patiënten zoeken',
    placeholder: 'Naam, geboortedatum, nr.',
    noMatch: {
      title: 'Geen patiënt gevonden',
      message:
        'Probeer de eerste letters van de naam, of de geboortedatum, zoals 1\u20113\u20111952.',
    },
    noPatients: {
      title: 'Nog geen patiënten',
      message:
        'Voeg uw eerste patiënt toe. Een beheerder kan onder Meer iedereen in één keer importeren.',
    },
  },
  choose: {
    title: 'Kies een patiënt',
    message: 'Zoek op naam, geboortedatum of patiëntnummer.',
  },
  fields: {
    givenName: 'Voornaam',
    familyName: 'Achternaam',
    birthDate: 'Geboortedatum',
    patientNumber: 'Patiëntnummer',
    phone: 'Telefoonnummer',
    email: 'E-mailadres',
    pharmacyName: 'Apotheek',
  },
  form: {
    familyNameHint: 'Met tussenvoegsel, zoals van der Berg.',
    numberHint:
      'Uit uw eigen systeem. Niet het burgerservice\u00ADnummer (BSN).',
    phoneHint: 'Bij een kind: het nummer van een ouder.',
    birthDateOutOfRange: 'Vul een datum in tussen 1900 en vandaag.',
    invalidNumber:
      'Gebruik alleen letters, cijfers, punten, streepjes en schuine strepen.',
    invalidEmail: 'Vul een e-mailadres in, zoals naam@example.nl.',
  },
  add: {
    title: 'Patiënt toevoegen',
    invite: 'Nu een activatiecode maken',
    inviteHint: 'De code is 14 dagen geldig.',
    childHint:
      'Een kind onder de 12 heeft geen account nodig. Geef een ouder toegang.',
    done: '{{name}} is toegevoegd',
    notInvited:
      'Op de pagina van de patiënt kunt u een code maken of een familielid toegang geven.',
    open: 'Patiëntpagina openen',
  },
  duplicates: {
    title: 'Al ingeschreven?',
    message_one:
      'Deze patiënt heeft bijna dezelfde gegevens. Controleer dit eerst.',
    message_other:
      'Deze patiënten hebben bijna dezelfde gegevens. Controleer dit eerst.',
    addAnyway: 'Toch toevoegen',
  },
  edit: {title: 'Gegevens wijzigen', done: 'Gegevens opgeslagen'},
  quickActions: {message: 'Bericht', book: 'Afspraak', record: 'Dossier'},
  page: {
    tabsLabel: 'Tonen',
    tabs: {care: 'Zorg', account: 'Account'},
    sections: {
      threads: 'Gesprekken',
      appointments: 'Afspraken',
      repeats: 'Herhaalrecepten',
    },
    deactivatedNotice:
      'Deze patiënt kan Nabij niet gebruiken en krijgt geen berichten. Het dossier blijft bewaard.',
    noThreads: 'Nog geen gesprekken.',
    olderThreads: 'Oudere gesprekken tonen',
    details: 'Gegevens',
    notRecorded: 'Niet ingevuld',
    appAccess: 'Toegang tot de app',
    noAccount: 'Nog geen account',
    signedInOn: 'Ingelogd op',
    deviceCount_one: '{{count}} apparaat',
    deviceCount_other: '{{count}} apparaten',
    code: {
      pending: 'Nog niet gebruikt, geldig tot {{date}}',
      locked: 'Geblokkeerd na 3 foute pogingen',
      expired: 'Verlopen op {{date}}',
    },
  },
  actions: {
    invite: {
      label: 'Activatiecode maken',
      description: 'Om voor te lezen of af te drukken',
      title: 'Een code maken voor {{name}}?',
      message:
        'De code geeft toegang tot het medisch dossier. Controleer eerst aan wie u hem geeft.',
      confirm: 'Code maken',
    },
    replaceCode: {
      label: 'Nieuwe activatiecode maken',
      description: 'Om voor te lezen of af te drukken',
      title: 'Een nieuwe code maken voor {{name}}?',
      message:
        'De vorige code werkt dan niet meer. Controleer eerst aan wie u de nieuwe geeft.',
      confirm: 'Code maken',
    },
    resetPassword: {
      label: 'Nieuwe activatiecode maken',
      description: 'Bij een vergeten wachtwoord',
      title: 'Een nieuwe code maken voor {{name}}?',
      message:
        'Met de code kiest de patiënt een nieuw wachtwoord. Alle berichten blijven bewaard. Controleer eerst aan wie u de code geeft.',
      confirm: 'Code maken',
    },
    signOut: {
      label: 'Alle apparaten uitloggen',
      description: 'Bij een verloren of gestolen telefoon',
      title: '{{name}} overal uitloggen?',
      message:
        'De patiënt kan opnieuw inloggen met gebruikersnaam en wachtwoord.',
      confirm: 'Overal uitloggen',
      done: 'Alle apparaten zijn uitgelogd',
    },
    deactivate: {
      label: 'Patiënt deactiveren',
      description: 'Bij uitschrijving of overlijden',
      title: '{{name}} deactiveren?',
      message:
        'De patiënt en gemachtigden hebben direct geen toegang meer. Toekomstige afspraken worden geannuleerd. Het dossier blijft bewaard.',
      confirm: 'Deactiveren',
      done: 'Patiënt gedeactiveerd',
    },
    reactivate: {
      label: 'Patiënt opnieuw activeren',
      description: 'Geeft weer toegang tot Nabij',
      title: '{{name}} opnieuw activeren?',
      message:
        'De patiënt kan inloggen met het bestaande wachtwoord. Machtigingen die nog lopen, werken ook weer.',
      confirm: 'Opnieuw activeren',
      done: 'Patiënt opnieuw geactiveerd',
    },
  },
  letters: {
    title: 'Activatiebrieven',
    printOne: 'Brief afdrukken',
    fileName: 'activatiebrieven.pdf',
    singleFileName: 'activatiebrief.pdf',
    groupLabel: 'Wie krijgt een brief',
    groups: {
      notInvited: 'Nog geen code',
      lapsed: 'Verlopen of geblokkeerd',
      pending: 'Nog niet geactiveerd',
    },
    hints: {
      notInvited:
        'In elke brief staat een code die 14 dagen geldig is. Kinderen onder de 12 staan niet in de lijst.',
      lapsed: 'In elke brief staat een nieuwe code die 14 dagen geldig is.',
      pending:
        'Deze patiënten hebben een geldige code. Die vervalt als u een nieuwe brief maakt.',
    },
    selectAll: 'Iedereen selecteren ({{totalCount}})',
    selectFirst: 'De eerste {{size}} van {{totalCount}} selecteren',
    create_one: '{{count}} brief maken',
    create_other: '{{count}} brieven maken',
    emptyTitle: 'Geen patiënten in deze groep',
    emptyMessage: 'Kies een andere groep of pas uw zoekopdracht aan.',
    ready_one: '{{count}} brief staat klaar',
    ready_other: '{{count}} brieven staan klaar',
    readyMessage:
      'Druk de pdf nu af of sla hem op: we kunnen deze codes niet opnieuw tonen. Laat anderen de pdf niet zien.',
    print: 'Afdrukken of delen',
    save: 'Pdf opslaan',
    saved: 'Pdf opgeslagen',
    exportFailed:
      'Dat is niet gelukt. Probeer het opnieuw of gebruik de andere knop.',
    more: 'Meer brieven maken',
    leave: {
      title: 'Stoppen zonder af te drukken?',
      message:
        'U kunt deze pdf niet opnieuw openen. Kies ‘{{group}}’ om voor deze patiënten nieuwe brieven te maken.',
      confirm: 'Stoppen zonder afdruk',
      cancel: 'Terug naar de brieven',
    },
  },
  errors: {
    patient_number_taken: 'Een andere patiënt heeft dit patiëntnummer al.',
    code_replaced: 'Deze code is niet meer geldig. Maak een nieuwe.',
  },
};
