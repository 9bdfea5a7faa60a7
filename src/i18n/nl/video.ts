import type {video as english} from '../en/video';
import type {Translation} from '../translation';

export const video: Translation<typeof english> = {
  title: 'Videoconsult',
  backgroundNotice: 'Uw microfoon is in gebruik. Tik om terug te gaan.',
  forPatient: 'Voor {{name}}',
  onBehalfOf: '{{name}}, voor {{patientName}}',
  lobby: {
    opensAt: 'De wachtkamer gaat open om {{time}}',
    opensOn: 'De wachtkamer gaat open op {{date}} om {{time}}',
    isOpen: 'De wachtkamer is open',
    consultWith: 'Consult met {{name}} om {{time}}',
    countdown: 'te gaan',
    join: 'Deelnemen',
    notYet: 'Deze knop werkt zodra de wachtkamer open is.',
    tipsTitle: 'Voordat u begint',
    tips: {
      room: 'Zoek een rustige plek met goed licht.',
      permissions:
        'Sta de camera en microfoon toe als uw apparaat daarom vraagt.',
      privacy: 'Niemand ziet of hoort u voordat het gesprek begint.',
    },
  },
  unavailable: {
    inPerson: {
      title: 'Dit is geen videoconsult',
      message: 'Deze afspraak is op de praktijk.',
    },
    cancelled: {
      title: 'Dit consult is afgezegd',
      message: 'Bij een afgezegde afspraak is er geen videogesprek.',
    },
    over: {
      title: 'Dit consult is voorbij',
      message: 'De wachtkamer is gesloten.',
    },
    colleague: {
      title: 'Dit is het consult van een collega',
      message:
        'Alleen de ingeplande zorgverlener kan deelnemen. Wilt u het overnemen? Verzet de afspraak dan naar uw eigen agenda.',
    },
  },
  status: {
    preparing: 'Uw camera gaat aan…',
    joining: 'U gaat de wachtkamer in…',
    connecting: 'Verbinden met {{name}}…',
    reconnecting: 'Opnieuw verbinden…',
    reconnectingDetail:
      'De verbinding viel weg. We blijven het 30 seconden proberen.',
    clinicianAbsent: '{{name}} komt zo in beeld',
    clinicianReady: '{{name}} zit voor u klaar',
    startsAt: 'Uw consult begint om {{time}}',
    startsSoon: 'Het gesprek begint zo meteen',
    runningLate: 'Gepland om {{time}}. Blijf hier nog even wachten.',
    patientAbsent: '{{name}} is er nog niet',
    patientNotified: 'We hebben laten weten dat u klaarzit.',
    patientWaiting: '{{name}} wacht',
    waitingSince: 'Sinds {{since}} · gepland om {{time}}',
    elapsed: 'Gespreksduur {{duration}}',
  },
  start: 'Gesprek starten',
  startDisabled: 'U kunt starten zodra de patiënt er is.',
  closingSoon: 'Het videoconsult sluit om {{time}}. Het gesprek stopt dan.',
  summary: 'Patiëntoverzicht',
  selfView: 'Uw camera',
  remoteView: 'Beeld van {{name}}',
  indicators: {
    cameraOn: 'Camera staat aan',
    cameraOff: 'Camera staat uit',
    microphone: 'Microfoon',
    muted: 'Uw microfoon staat uit',
    peerMuted: '{{name}} heeft de microfoon uit',
    peerCameraOff: '{{name}} heeft de camera uit',
  },
  controls: {
    mute: 'Microfoon uit',
    unmute: 'Microfoon aan',
    cameraOff: 'Camera uit',
    cameraOn: 'Camera aan',
    switch: 'Wisselen',
    switchCamera: 'Wisselen van camera',
    switchNeedsCamera: 'Zet eerst uw camera aan.',
    switchFailed: 'We konden niet naar een andere camera wisselen.',
    hangUp: 'Ophangen',
  },
  leave: {
    title: 'Videoconsult verlaten?',
    message: 'Uw camera en microfoon gaan dan uit.',
    confirm: 'Verlaten',
    cancel: 'Blijven',
  },
  callPracticeHint: 'Hulp nodig? Bel de praktijk.',
  rejoin: 'Opnieuw deelnemen',
  ended: {
    leftWaitingRoom: {
      title: 'U hebt de wachtkamer verlaten',
      message: 'Uw camera en microfoon staan uit.',
    },
    hungUp: {
      title: 'Het gesprek is beëindigd',
      message: 'Uw camera en microfoon staan uit.',
    },
    peerLeft: {
      title: 'Het gesprek is beëindigd',
      message: '{{name}} heeft opgehangen. Uw camera en microfoon staan uit.',
    },
    connectionLost: {
      title: 'De verbinding is verbroken',
      message:
        'Het lukte niet om binnen 30 seconden te verbinden. Controleer uw internet en probeer het opnieuw.',
    },
    permissionDenied: {
      title: 'Sta de camera en microfoon toe',
      message:
        'Voor een videoconsult zijn ze allebei nodig. Geef Nabij toestemming in de instellingen en kom dan hier terug.',
    },
    deviceUnavailable: {
      title: 'We kunnen de camera of microfoon niet gebruiken',
      message:
        'Sluit andere apps die ze gebruiken en probeer het opnieuw, of gebruik een ander apparaat.',
    },
    replaced: {
      title: 'U neemt deel op een ander apparaat',
      message: 'Het consult gaat daar verder.',
    },
    occupied: {
      title: 'Er neemt al iemand deel',
      message:
        'Voor deze afspraak kan één persoon tegelijk deelnemen. Ga samen zitten, of probeer het opnieuw als de ander weg is.',
    },
    roomClosed: {
      title: 'Het videoconsult is gesloten',
      message: 'Het sluit een uur na de geplande begintijd.',
    },
    appointmentChanged: {
      title: 'Het consult is beëindigd',
      message: 'De afspraak is afgerond, verzet of afgezegd.',
    },
    accessEnded: {
      title: 'U kunt niet meer deelnemen',
      message: 'U hebt geen toegang meer tot deze afspraak.',
    },
  },
  waitingList: {
    title: 'In de videowachtkamer',
    row: '{{time}} bij {{staffName}} · wacht sinds {{since}}',
    notice: '{{name}} zit sinds {{since}} in de wachtkamer.',
  },
  errors: {
    call_not_open: 'De wachtkamer is nog niet open.',
    call_closed: 'De wachtkamer is gesloten.',
    call_unavailable: 'Bij deze afspraak is er geen videogesprek.',
    call_occupied: 'Er neemt al iemand anders deel aan dit consult.',
    call_replaced: 'U neemt deel op een ander apparaat.',
    call_not_started: 'Het gesprek is nog niet begonnen.',
    call_patient_absent: 'De patiënt is niet meer in de wachtkamer.',
  },
};
