import type {inbox as english} from '../en/inbox';
import type {Translation} from '../translation';

export const inbox: Translation<typeof english> = {
  title: 'Inbox',
  loadFailed: 'We konden de gesprekken niet laden',
  filterLabel: 'Gesprekken tonen',
  filters: {
    open: 'Open',
    mine: 'Van mij',
    gp: 'Huisarts',
    answered: 'Beantwoord',
    closed: 'Gesloten',
  },
  unsent_one: '1 bericht is niet verstuurd. Bekijk het.',
  unsent_other: '{{count}} berichten zijn niet verstuurd. Bekijk ze.',
  archive: {
    title: 'Gesprek zoeken',
    open: 'Beantwoord en gesloten',
    search: 'Gesprekken doorzoeken',
    searchPlaceholder: 'Naam, nummer, onderwerp',
  },
  empty: {
    showOpen: 'Alle open gesprekken tonen',
    open: {
      title: 'Er wacht niemand',
      message: 'Nieuwe berichten verschijnen hier zodra ze binnenkomen.',
    },
    mine: {
      title: 'Er wacht niets op u',
      message:
        'Hier staan de gesprekken die u oppakt of die naar u zijn doorgezet.',
    },
    gp: {
      title: 'Er wacht niets op een huisarts',
      message: 'Hier staan vragen aan de huisarts en doorgezette gesprekken.',
    },
    answered: {
      title: 'Geen beantwoorde gesprekken',
      message: 'Een gesprek blijft hier tot 14 dagen na het laatste antwoord.',
    },
    closed: {
      title: 'Geen gesloten gesprekken',
      message:
        'Een gesprek komt hier als u het sluit, of 14 dagen na het laatste antwoord.',
    },
    search: {
      title: 'Geen gesprekken gevonden',
      message:
        'Probeer een deel van de naam, de geboortedatum, het patiëntnummer of een woord uit het onderwerp.',
    },
  },
  placeholder: {
    title: 'Kies een gesprek',
    message: 'De berichten verschijnen hier.',
    start: 'Volgende gesprek openen',
  },
  row: {
    waiting: 'wacht {{duration}}',
    age_one: '{{count}} jaar',
    age_other: '{{count}} jaar',
    from: '{{name}}: {{text}}',
    attachments_one: '1 bijlage',
    attachments_other: '{{count}} bijlagen',
  },
  tags: {
    forGp: 'Voor huisarts',
    forwarded: 'Doorgezet',
    forwardedToGp: 'Doorgezet naar huisarts',
    fromTriage: 'Uit triage',
    mine: 'Van mij',
    draft: 'Concept',
    unassigned: 'Niet toegewezen',
    read: 'Antwoord gelezen',
    unread: 'Antwoord nog niet gelezen',
    closed: 'Gesloten',
  },
  thread: {
    title: 'Gesprek',
    summary: 'Patiëntoverzicht',
    triageAnswers: 'Uit triage. Antwoorden tonen',
    showActions: 'Status en acties',
    hideActions: 'Acties verbergen',
    claim: 'Pak op',
    takeOver: 'Neem over',
    release: 'Geef vrij',
    forward: 'Zet door',
    close: 'Sluit',
    next: 'Volgende: {{name}}',
    noNext: 'Er wacht verder niets op u',
    closed: 'Dit gesprek is gesloten.',
    closedWithDraft:
      'Dit gesprek is gesloten. U kunt uw tekst als nieuw bericht versturen.',
  },
  reply: {
    modeLabel: 'Soort bericht',
    modes: {reply: 'Antwoord', note: 'Interne notitie'},
    shortModes: {reply: 'Antwoord', note: 'Notitie'},
    placeholder: 'Antwoord aan {{name}}',
    notePlaceholder: 'Notitie voor collega’s',
  },
  forward: {
    title: 'Doorzetten naar',
    anyone: {gp: 'Alle huisartsen', assistant: 'Alle assistenten'},
    noteHint: 'De patiënt ziet dit niet.',
    submit: 'Gesprek doorzetten',
    colleaguesFailed: 'We konden de namen van uw collega’s niet laden.',
    done: {
      gp: 'Doorgezet naar de huisartsen',
      assistant: 'Doorgezet naar de assistenten',
    },
    doneNamed: 'Doorgezet naar {{name}}',
  },
  close: {
    title: 'Dit gesprek sluiten?',
    message:
      '{{name}} kan het nog lezen en een nieuw gesprek beginnen. U kunt het niet heropenen.',
    waitingTitle: 'Sluiten zonder antwoord?',
    waitingMessage:
      '{{name}} wacht nog op antwoord. Een gesloten gesprek kunt u niet heropenen.',
    confirm: 'Gesprek sluiten',
    cancel: 'Open laten',
    done: 'Gesprek met {{name}} gesloten',
    unseen: 'Niet gesloten: er is een nieuw bericht. Lees dat eerst.',
    unsent: 'Niet gesloten: een bericht van u is nog niet verstuurd.',
  },
  newThread: {
    title: 'Nieuw bericht',
    choosePatient: 'Bericht aan een patiënt',
    recipient: 'Aan {{name}}',
    unreachable: '{{name}} kan geen berichten ontvangen',
    subject: 'Onderwerp',
    message: 'Bericht',
  },
  templates: {
    title: 'Antwoord\u00ADsjablonen',
    subtitle: 'Voor de hele praktijk',
    open: 'Sjablonen',
    use: 'Sjabloon gebruiken',
    manage: 'Sjablonen bewerken',
    add: 'Nieuw sjabloon',
    editTitle: 'Sjabloon bewerken',
    emptyTitle: 'Nog geen sjablonen',
    emptyMessage:
      'Bewaar antwoorden die u vaak schrijft, voor uzelf en uw collega’s.',
    name: 'Naam',
    nameHint: 'Alleen collega’s zien dit.',
    text: 'Tekst',
    textHint: 'Schrijf {naam} waar de voornaam van de patiënt moet komen.',
    saved: 'Sjabloon opgeslagen',
    delete: 'Sjabloon verwijderen',
    deleteTitle: 'Dit sjabloon verwijderen?',
    deleteMessage: '‘{{title}}’ wordt voor de hele praktijk verwijderd.',
    keep: 'Sjabloon behouden',
    deleted: 'Sjabloon verwijderd',
  },
  errors: {
    unseen_messages:
      'Er is intussen een nieuw bericht binnengekomen. Lees dat eerst.',
    assignee_changed:
      'Een collega heeft dit gesprek net opgepakt of doorgezet.',
    assignee_unavailable:
      'Deze collega kan geen berichten beantwoorden. Kies iemand anders.',
    patient_unreachable:
      'Deze patiënt gebruikt de app niet en heeft geen gemachtigde. Bel de patiënt.',
    template_limit_reached:
      'De praktijk heeft 100 sjablonen. Verwijder er eerst een.',
  },
};
