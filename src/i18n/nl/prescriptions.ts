import type {prescriptions as english} from '../en/prescriptions';
import type {Translation} from '../translation';

export const prescriptions: Translation<typeof english> = {
  title: 'Recepten',
  tabs: {medicines: 'Mijn medicijnen', requests: 'Mijn aanvragen'},
  shortTabs: {medicines: 'Medicijnen', requests: 'Status'},
  status: {
    submitted: 'Aangevraagd',
    approved: 'Goedgekeurd',
    rejected: 'Afgewezen',
    ready: 'Klaar',
    withdrawn: 'Ingetrokken',
  },
  requestedOn: 'Aangevraagd op {{date}}',
  medicines: {
    notRepeatable: 'Niet te herhalen · vraag uw huisarts',
    note: 'Opmerking',
    askPractice: 'Vraag over een medicijn',
    askSubject: 'Vraag over mijn medicijn',
    pharmacy: 'Ophalen bij {{name}}',
    submit: 'Aanvragen',
    submit_one: '{{count}} medicijn aanvragen',
    submit_other: '{{count}} medicijnen aanvragen',
    selectFirst: 'Vink eerst een medicijn aan.',
    noneAvailable: 'U kunt op dit moment geen medicijn aanvragen.',
    submitted: 'Uw aanvraag is verstuurd. U krijgt bericht van ons.',
    emptyTitle: 'Geen medicijnen bekend',
    emptyMessage:
      'Hier komen de medicijnen die uw huisarts voorschrijft. Hebt u er een nodig? Stuur de praktijk een bericht.',
  },
  requests: {
    emptyTitle: 'Nog geen aanvragen',
    emptyMessage: 'Is een medicijn bijna op? Vraag het hier opnieuw aan.',
    emptyAction: 'Medicijnen aanvragen',
    progress: 'Stap {{step}} van {{total}}: {{status}}',
    nextStep: {
      submitted: 'Uw huisarts bekijkt dit. U krijgt bericht van ons.',
      approved: 'U krijgt bericht als u het kunt ophalen.',
    },
    readySince: 'Op te halen sinds {{date}}',
    preparedOn: 'Klaargezet op {{date}}',
    reasonFrom: 'Reden van {{name}}',
    changedFrom:
      'De huisarts heeft dit aangepast. De aanvraag was voor {{name}}, {{dose}}.',
    note: 'Opmerking: {{note}}',
    withdraw: 'Aanvraag intrekken',
    withdrawTitle: 'Deze aanvraag intrekken?',
    withdrawMessage: 'U kunt deze medicijnen later opnieuw aanvragen.',
    keep: 'Aanvraag behouden',
    withdrawn: 'Uw aanvraag is ingetrokken.',
  },
  queue: {
    title: 'Herhaalrecepten',
    filter: 'Fase',
    hasStaffNote: 'Notitie voor de huisarts',
    hasPatientNote: 'Opmerking patiënt',
    deactivated: 'Patiënt gedeactiveerd',
    placeholderTitle: 'Kies een aanvraag',
    placeholderMessage:
      'De aanvraag verschijnt hier, met allergieën en medicatie.',
    decide: {
      label: 'Nieuw',
      emptyTitle: 'Niets te beoordelen',
      emptyMessage: 'Nieuwe aanvragen komen hier, de oudste eerst.',
    },
    prepare: {
      label: 'Klaarzetten',
      emptyTitle: 'Niets klaar te zetten',
      emptyMessage: 'Goedgekeurde medicijnen staan hier tot u ze klaarmeldt.',
    },
    done: {
      label: 'Afgerond',
      emptyTitle: 'Nog niets afgerond',
      emptyMessage: 'Afgeronde aanvragen blijven hier staan.',
    },
  },
  review: {
    title: 'Herhaalaanvraag',
    requestedBy: 'Aangevraagd door {{name}}, namens deze patiënt',
    noteFrom: 'Opmerking van {{name}}',
    deactivatedMessage:
      'De patiënt is mogelijk uitgeschreven of overleden en krijgt geen berichten. Goedkeuren kan niet. Is er al iets goedgekeurd? Licht dan de apotheek in.',
    requestedAs: 'Aangevraagd: {{name}}, {{dose}}',
    medications: 'Huidige medicatie',
    noMedications: 'Geen huidige medicatie',
    previous: 'Vorige aanvraag: {{date}} ({{status}})',
    noPrevious: 'Geen eerdere aanvraag in Nabij',
    decidedBy: 'Beoordeeld door {{name}} · {{date}}',
    reason: 'Reden',
    approve: 'Goedkeuren',
    approveAll: 'Alle {{count}} goedkeuren',
    approved: 'Goedgekeurd. Schrijf het voor in uw HIS.',
    reject: 'Afwijzen',
    markReady: 'Klaarmelden',
    markAllReady: 'Alle {{count}} klaarmelden',
    markedReady: 'De patiënt krijgt bericht dat het klaarligt.',
    markedReadySilently: 'Klaargemeld. De patiënt krijgt geen bericht.',
    changes: {
      stopped: 'Dit medicijn is inmiddels gestopt.',
      changed: 'Dit medicijn is inmiddels gewijzigd in {{name}}, {{dose}}.',
      notRepeatable: 'Dit medicijn is geen herhaalrecept meer.',
    },
    changeTitle: 'Gewijzigd sinds de aanvraag',
    changeMessage:
      'U keurt de naam en dosering goed die nu in het dossier staan.',
    approveAnyway: 'Toch goedkeuren',
  },
  rejection: {
    title: '{{name}} afwijzen?',
    reason: 'Reden',
    hint: 'De patiënt leest dit.',
    required: 'Vertel de patiënt waarom, en wat die nu kan doen.',
    confirm: 'Afwijzen en patiënt inlichten',
    done: 'U hebt {{name}} afgewezen.',
    commonReasons: 'Veelgebruikte redenen',
    checkUp: {
      label: 'Eerst controle',
      text: 'Maak eerst een afspraak voor controle. Dan kijken we of dit medicijn nog geschikt is.',
    },
    tooEarly: {
      label: 'Te vroeg',
      text: 'U zou nog genoeg moeten hebben. Stuur ons een bericht als het bijna op is.',
    },
    stopped: {
      label: 'Gestopt',
      text: 'Dit medicijn is gestopt. Stuur ons een bericht als u vragen hebt.',
    },
    deregistered: {
      label: 'Uitgeschreven',
      text: 'Niet meer ingeschreven bij deze praktijk.',
    },
  },
  staffNote: {
    title: 'Notitie voor de huisarts',
    add: 'Notitie voor de huisarts',
    label: 'Notitie',
    edit: 'Notitie bewerken',
    continue: 'Uw conceptnotitie afmaken',
    from: 'Interne notitie · {{name}}',
    hint: 'De patiënt ziet dit niet.',
    save: 'Notitie opslaan',
    replace: 'Notitie vervangen',
    conflict: 'Opslaan vervangt deze notitie van {{name}}',
    removed: 'De notitie is verwijderd.',
  },
  section: {
    title: 'Herhaalaanvragen',
    empty: 'Nog geen herhaalaanvragen.',
    showMore: 'Meer aanvragen tonen',
  },
  errors: {
    medication_not_repeatable:
      'Uw huisarts heeft een van deze medicijnen net gewijzigd. Controleer de lijst en probeer het opnieuw.',
    medication_already_requested:
      'Een van deze medicijnen is al aangevraagd. Controleer de lijst en probeer het opnieuw.',
    medication_changed:
      'Een medicijn is net gewijzigd. Controleer dit voordat u goedkeurt.',
    repeat_already_decided: 'De huisarts heeft deze aanvraag al beoordeeld.',
    repeat_patient_deactivated:
      'Deze patiënt is gedeactiveerd. Goedkeuren kan daarom niet.',
    repeat_withdrawn: 'De patiënt heeft deze aanvraag ingetrokken.',
    repeat_not_approved: 'U kunt alleen een goedgekeurd medicijn klaarmelden.',
    repeat_note_conflict:
      'Uw notitie is niet opgeslagen. Lees eerst die van uw collega.',
  },
};
