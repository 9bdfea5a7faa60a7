import type {admin as english} from '../en/admin';
import type {Translation} from '../translation';

export const admin: Translation<typeof english> = {
  title: 'Beheer',
  saved: 'Wijzigingen opgeslagen',
  staff: {
    title: 'Medewerkers',
    description: 'Collega’s, rollen en toegang',
    currentSection: 'Huidige medewerkers',
    formerSection: 'Oud-medewerkers',
    self: '{{name}} (u)',
    deactivated: 'Gedeactiveerd',
    chooseTitle: 'Kies een collega',
    chooseMessage:
      'Wijzig de rol, maak een nieuwe code of beëindig de toegang.',
  },
  member: {
    title: 'Collega',
    secondFactor: {
      enrolled: 'Ingesteld',
      pending: 'Wordt ingesteld bij het inloggen',
      notRequired: 'Staat uit voor deze praktijk',
    },
  },
  add: {
    title: 'Collega toevoegen',
    submit: 'Toevoegen en code tonen',
    done: '{{name}} is toegevoegd',
  },
  edit: {
    title: 'Naam of rol wijzigen',
  },
  form: {
    name: 'Naam',
    nameHint: 'Zoals patiënten die zien, bijvoorbeeld Dr. M. Visser.',
    role: 'Rol',
    roles: {
      assistant:
        'Beantwoordt berichten, plant afspraken en bereidt herhaalrecepten voor.',
      gp: 'Keurt ook herhaalrecepten goed en publiceert het dossier.',
      admin:
        'Beheert medewerkers, patiëntaccounts en de praktijk. Ziet geen medische gegevens.',
    },
  },
  actions: {
    issueCode: {
      label: 'Nieuwe code maken',
      description: 'Bij een verloren code of vergeten wachtwoord',
      title: 'Nieuwe code voor {{name}}?',
      message:
        'Een eerdere code werkt dan niet meer. Met de nieuwe code kiest {{name}} een nieuw wachtwoord.',
      confirm: 'Code maken',
    },
    resetSecondFactor: {
      label: 'Inloggen in twee stappen resetten',
      description: 'Bij een nieuwe of verloren telefoon',
      title: 'Inloggen in twee stappen resetten?',
      message:
        '{{name}} wordt overal uitgelogd en stelt het bij het inloggen opnieuw in. Controleer of het verzoek echt van deze collega komt.',
      confirm: 'Resetten en uitloggen',
      done: 'Inloggen in twee stappen is gereset',
    },
    deactivate: {
      label: 'Deactiveren',
      description: 'Beëindigt de toegang direct',
      title: '{{name}} deactiveren?',
      message:
        '{{name}} wordt overal uitgelogd en de gesprekken gaan terug naar de gedeelde inbox. Geplande afspraken blijven in de agenda staan: verzet ze zo nodig.',
      confirm: 'Account deactiveren',
      done: '{{name}} is gedeactiveerd',
    },
    reactivate: {
      label: 'Opnieuw activeren',
      description: 'Geeft weer toegang',
      title: '{{name}} opnieuw activeren?',
      message:
        '{{name}} kan weer inloggen met het oude wachtwoord, of met een nieuwe code van u.',
      confirm: 'Account opnieuw activeren',
      done: '{{name}} heeft weer toegang',
    },
  },
  practice: {
    title: 'Praktijkgegevens wijzigen',
    description: 'Telefoonnummers, openingstijden en beveiliging',
    contact: 'Contact',
    name: 'Naam van de praktijk',
    address: 'Adres',
    phone: 'Telefoonnummer',
    outOfHoursPhone: 'Nummer huisartsenpost',
    outOfHoursHint: 'Patiënten krijgen dit nummer te zien als u gesloten bent.',
    phoneInvalid: 'Vul een telefoonnummer in, zoals 030 555 0142.',
    replyTime: 'Reactietijd',
    replyTimeLabel: 'Binnen hoeveel werkdagen krijgen patiënten antwoord?',
    security: 'Beveiliging',
    secondFactorHint:
      'Medewerkers hebben ook een code uit een authenticator-app nodig.',
    noHours:
      'Patiënten zien nog niet wanneer u open bent, of wie ze buiten die tijden bellen.',
    setHours: 'Openingstijden instellen',
    dayHours: 'Openingstijden op {{day}}',
    opens: 'Van',
    closes: 'Tot',
    addPeriod: 'Tijdvak toevoegen',
    removePeriod: 'Laatste tijdvak verwijderen',
    overlap: 'Begin na het vorige tijdvak.',
    closesTooEarly: 'Kies een tijd na de opening.',
    turnOn: {
      title: 'Inloggen in twee stappen aanzetten?',
      message:
        'Alle medewerkers, ook u, worden nu uitgelogd. Iedereen heeft een authenticator-app nodig om weer in te loggen.',
      confirm: 'Aanzetten en uitloggen',
    },
    turnOff: {
      title: 'Inloggen in twee stappen uitzetten?',
      message:
        'Een wachtwoord alleen geeft dan toegang tot de medische gegevens van uw patiënten.',
      confirm: 'Uitzetten en opslaan',
    },
  },
  errors: {
    last_admin:
      'De praktijk heeft een beheerder nodig. Geef die rol eerst aan een collega met een geactiveerd account.',
    staff_limit_reached:
      'Een praktijk kan 200 actieve medewerkers hebben. Deactiveer eerst iemand.',
  },
};
