import type {schedule as english} from '../en/schedule';
import type {Translation} from '../translation';

export const schedule: Translation<typeof english> = {
  title: 'Agenda',
  loadFailed: 'We konden de agenda niet laden',
  clinician: 'Zorgverlener',
  formerClinician: '{{name}} (uit dienst)',
  formerClinicianNotice:
    'Deze collega ziet geen patiënten meer. Verzet de overgebleven afspraken of zeg ze af.',
  today: 'Naar vandaag',
  noSlots: 'Geen',
  allBlocked: 'Dicht',
  dayCounts: '{{free}} vrij · {{booked}} bezet',
  empty: {
    day: 'Geen plekken op deze dag',
    week: 'Geen plekken in deze week',
    message:
      'Voeg één plek of een weekrooster toe, zodat patiënten een afspraak kunnen maken.',
    noClinicians: 'Nog geen zorgverleners',
    noCliniciansMessage:
      'Voeg uw huisartsen en assistenten toe. Daarna vult u hun agenda.',
  },
  states: {
    free: 'Vrij',
    booked: 'Bezet',
    blocked: 'Geblokkeerd',
    unused: 'Niet gebruikt',
    completed: 'Afgerond',
    noShow: 'Niet gekomen',
  },
  slot: {
    book: 'Patiënt inplannen',
    block: 'Plek blokkeren',
    unblock: 'Plek vrijgeven',
    remove: 'Plek verwijderen',
    ended: 'Deze plek is voorbij en kan niet meer worden gewijzigd.',
    hiddenPatient:
      'Hier staat een patiënt gepland. Assistenten en huisartsen kunnen de afspraak zien en wijzigen.',
    unchanged: 'Deze plek is net gewijzigd. Controleer de agenda.',
  },
  add: {
    title: 'Plekken toevoegen',
    mode: 'Hoeveel',
    single: 'Eén plek',
    weekly: 'Weekrooster',
    duration: 'Minuten per plek',
    date: 'Datum',
    firstDate: 'Eerste dag',
    lastDate: 'Laatste dag',
    weekdays: 'Dagen van de week',
    time: 'Begintijd',
    startTime: 'Van',
    endTime: 'Tot',
    submitSingle: 'Plek toevoegen',
    preview: 'Controleren',
    weekdaysRequired: 'Kies minstens één dag.',
    tooShort: 'Tussen deze tijden past geen plek.',
    done_one: '{{count}} plek toegevoegd',
    done_other: '{{count}} plekken toegevoegd',
  },
  preview: {
    summary: '{{type}} · {{startTime}} – {{endTime}} · {{duration}}',
    slotCount_one: '{{count}} plek',
    slotCount_other: '{{count}} plekken',
    overlap_one:
      '{{count}} plek overlapt met een bestaande plek en wordt overgeslagen.',
    overlap_other:
      '{{count}} plekken overlappen met bestaande plekken en worden overgeslagen.',
    past_one: '{{count}} plek ligt in het verleden en wordt overgeslagen.',
    past_other:
      '{{count}} plekken liggen in het verleden en worden overgeslagen.',
    nothing: 'Dit rooster voegt geen plekken toe. Pas de dagen of tijden aan.',
    confirm_one: '{{count}} plek toevoegen',
    confirm_other: '{{count}} plekken toevoegen',
  },
  range: {
    title: 'Blokkeren of verwijderen',
    action: 'Wat wilt u doen?',
    actions: {block: 'Blokkeren', unblock: 'Vrijgeven', remove: 'Verwijderen'},
    explanations: {
      block:
        'Geblokkeerde plekken blijven in de agenda, maar zijn niet te boeken. Gebruik dit bij ziekte of verlof.',
      unblock: 'Patiënten kunnen deze plekken weer boeken.',
      remove:
        'Vrije en geblokkeerde plekken verdwijnen uit de agenda. Bezette plekken blijven staan.',
    },
    firstTime: 'Vanaf deze tijd op de eerste dag',
    lastTime: 'Tot deze tijd op de laatste dag',
    review: 'Controleren',
    reviewTitles: {
      block: 'Deze plekken blokkeren?',
      unblock: 'Deze plekken vrijgeven?',
      remove: 'Deze plekken verwijderen?',
    },
    endsBeforeStart: 'Het einde moet na het begin liggen.',
    tooLong: 'Kies een periode van hoogstens een jaar.',
    nothing: 'In deze periode verandert er geen enkele plek.',
    affected_one: '{{count}} afspraak wordt afgezegd',
    affected_other: '{{count}} afspraken worden afgezegd',
    affectedMessage:
      'Wie de app gebruikt, krijgt een melding en kan een nieuwe afspraak maken.',
    notSignedIn: 'Niet ingelogd: graag bellen',
    callList: {
      title: 'Bel deze patiënten',
      noPhone: 'Geen telefoonnummer in Nabij',
      message:
        'Hun afspraak is afgezegd, maar ze zijn niet ingelogd in de app. Bel ze of noteer de namen voordat u deze lijst sluit.',
    },
    kept_one: '{{count}} bezette plek blijft staan.',
    kept_other: '{{count}} bezette plekken blijven staan.',
    askColleague: 'Alleen een assistent of huisarts kan afspraken afzeggen.',
    confirm: {
      block_one: '{{count}} plek blokkeren',
      block_other: '{{count}} plekken blokkeren',
      unblock_one: '{{count}} plek vrijgeven',
      unblock_other: '{{count}} plekken vrijgeven',
      remove_one: '{{count}} plek verwijderen',
      remove_other: '{{count}} plekken verwijderen',
      cancel_one: 'Blokkeren en {{count}} afspraak afzeggen',
      cancel_other: 'Blokkeren en {{count}} afspraken afzeggen',
      freeOnly: 'Alleen de vrije plekken blokkeren',
    },
    done: {
      block_one: '{{count}} plek geblokkeerd',
      block_other: '{{count}} plekken geblokkeerd',
      unblock_one: '{{count}} plek vrijgegeven',
      unblock_other: '{{count}} plekken vrijgegeven',
      remove_one: '{{count}} plek verwijderd',
      remove_other: '{{count}} plekken verwijderd',
    },
  },
  booking: {
    title: 'Patiënt inplannen',
    findPatient: 'Zoek de patiënt',
    changePatient: 'Andere patiënt kiezen',
    planned: 'Al gepland',
  },
  appointment: {
    openTriage: 'Antwoorden van de triage',
    openPatient: 'Patiëntpagina openen',
    bookedBy: 'Gepland door {{name}}',
    outcome: 'Hoe is het gegaan?',
    outcomes: {completed: 'Afronden', noShow: 'Niet gekomen'},
    corrections: {completed: 'Toch gekomen', noShow: 'Toch niet gekomen'},
    marked: {
      completed: 'Afspraak afgerond',
      noShow: 'Genoteerd als niet gekomen',
    },
    noShowFrom: '“Niet gekomen” kunt u vanaf {{time}} noteren.',
  },
  patientSection: {book: 'Inplannen', showMore: 'Meer tonen'},
  errors: {
    slot_overlap: 'Dit overlapt met een andere plek van deze zorgverlener.',
    slot_in_past: 'Deze tijd is al voorbij.',
    too_many_slots:
      'Dit rooster heeft te veel plekken. Voeg er maximaal 5.000 tegelijk toe.',
    unconfirmed_cancellation:
      'Iemand heeft net een afspraak gemaakt in deze periode. Controleer de lijst en bevestig opnieuw.',
  },
};
