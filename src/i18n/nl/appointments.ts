import type {appointments as english} from '../en/appointments';
import type {Translation} from '../translation';

export const appointments: Translation<typeof english> = {
  title: 'Afspraken',
  book: 'Afspraak maken',
  types: {inPerson: 'Op de praktijk', video: 'Videoconsult'},
  states: {
    booked: 'Gepland',
    cancelled: 'Afgezegd',
    completed: 'Afgerond',
    noShow: 'Gemist',
  },
  startsIn: 'Over {{count}} min',
  now: 'Nu',
  duration: '{{count}}\u00a0minuten',
  list: {
    period: 'Welke afspraken',
    upcoming: 'Gepland',
    past: 'Geweest',
    loadFailed: 'We konden uw afspraken niet laden',
    empty: {
      upcoming: {
        title: 'Geen afspraken gepland',
        message: 'Plan een bezoek of videoconsult op een moment dat u uitkomt.',
      },
      past: {
        title: 'Geen eerdere afspraken',
        message: 'Uw afspraken komen hier te staan als ze voorbij zijn.',
      },
    },
  },
  limit: {
    title: 'U hebt al {{count}} afspraken',
    message:
      'Meer kunt u in de app niet plannen. Zeg er eerst een af, of bel de praktijk.',
    showAppointments: 'Mijn afspraken bekijken',
  },
  video: {
    join: 'Naar de wachtkamer',
    start: 'Videogesprek starten',
  },
  facts: {
    when: 'Wanneer',
    with: 'Bij',
    videoLocation: 'In deze app',
    reason: 'Reden',
    patient: 'Voor',
    previousTime: 'In plaats van',
  },
  detail: {
    title: 'Afspraak',
    loadFailed: 'We konden deze afspraak niet laden',
    reschedule: 'Verzetten',
    cancel: 'Afspraak afzeggen',
    changeUntil:
      'Verzetten of afzeggen kan in de app tot {{date}} om {{time}}.',
    changeByPhone:
      'Wilt u de afspraak verzetten of afzeggen? Bel dan de praktijk.',
    cancelledBy: {
      patient: 'Deze afspraak is in de app afgezegd.',
      practice: 'De praktijk heeft deze afspraak afgezegd.',
    },
    bookAgain: 'Nieuwe afspraak maken',
  },
  cancelDialog: {
    title: 'Deze afspraak afzeggen?',
    message: '{{dateTime}} bij {{name}}.',
    staffMessage: '{{dateTime}} bij {{name}}. De patiënt krijgt een melding.',
    keep: 'Afspraak behouden',
    done: 'De afspraak is afgezegd',
  },
  callPrompt: {
    title: 'Bel de praktijk',
    message:
      'Deze afspraak is binnen 24 uur. De praktijk kan hem telefonisch voor u verzetten of afzeggen.',
  },
  booking: {
    step: 'Stap {{index}} van {{total}}',
    offline: 'Om een afspraak te maken hebt u internet nodig.',
    reasonLabel: 'Waar gaat het over?',
    reasonHint: 'Een paar woorden zijn genoeg.',
    reasonRequired: 'Vul in waar de afspraak over gaat.',
    staffReasonLabel: 'Reden',
    staffReasonHint: 'De patiënt kan dit in de app lezen.',
    typeLabel: 'Soort afspraak',
  },
  calendar: {
    previousWeek: 'Vorige week',
    nextWeek: 'Volgende week',
    noEarlierWeek: 'Eerdere weken zijn voorbij.',
    days: 'Dag',
    weekdayPattern: 'EEEEEE',
    freeCount: '{{count}} vrij',
    full: 'Vol',
    passed: 'Voorbij',
    morning: 'Ochtend',
    afternoon: 'Middag',
    evening: 'Avond',
  },
  picker: {
    title: 'Kies een tijd',
    moveTitle: 'Verzetten',
    currentTime: 'Staat nu gepland',
    selectTime: 'Kies eerst een tijd.',
    loadFailed: 'We konden de tijden niet laden',
    offline:
      'Om een afspraak te maken hebt u internet nodig. Wat u hebt ingevuld, blijft bewaard.',
    emptyWeek: 'Geen plek in deze week',
    nextFree: 'De eerstvolgende plek is op {{date}}.',
    showNextFree: 'Eerstvolgende plek tonen',
    noneLater:
      'Ook later is er geen plek. De praktijk helpt u graag telefonisch.',
    staffNoneLater: 'Ook later is er geen plek. Voeg tijden toe in de agenda.',
    tryType: {
      inPerson: 'Afspraak op de praktijk zoeken',
      video: 'Videoconsult zoeken',
    },
  },
  confirm: {
    title: 'Klopt alles?',
    book: 'Afspraak bevestigen',
    move: 'Nieuwe tijd bevestigen',
    changeByPhone:
      'Deze afspraak is binnen 24 uur. Wilt u hem nog verzetten of afzeggen? Bel dan de praktijk.',
    patientIsNotified: 'De patiënt krijgt een melding.',
    booked: 'De afspraak is gemaakt',
    moved: 'De afspraak is verzet',
  },
  errors: {
    slot_taken: 'Deze tijd is helaas net vergeven. Kies een andere tijd.',
    slot_unavailable:
      'Deze tijd is niet meer beschikbaar. Kies een andere tijd.',
    appointment_limit_reached:
      'U kunt in de app niet nog meer afspraken plannen. Zeg er eerst een af, of bel de praktijk.',
    appointment_overlap:
      'Op die tijd staat al een afspraak gepland. Ga terug en kies een andere tijd.',
    change_window_closed:
      'Deze afspraak is binnen 24 uur. Bel de praktijk om hem te verzetten of af te zeggen.',
    appointment_closed: 'Deze afspraak is afgezegd of al geweest.',
    appointment_not_started: 'Deze afspraak is nog niet begonnen.',
    patient_not_bookable:
      'Deze patiënt staat niet meer ingeschreven bij de praktijk.',
  },
};
