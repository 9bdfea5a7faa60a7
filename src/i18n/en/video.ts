export const video = {
  title: 'Video consult',
  backgroundNotice: 'Your microphone is in use. Tap to go back.',
  forPatient: 'For {{name}}',
  onBehalfOf: '{{name}}, for {{patientName}}',
  lobby: {
    opensAt: 'The waiting room opens at {{time}}',
    opensOn: 'The waiting room opens on {{date}} at {{time}}',
    isOpen: 'The waiting room is open',
    consultWith: 'Consult with {{name}} at {{time}}',
    countdown: 'to go',
    join: 'Join',
    notYet: 'This button works once the waiting room is open.',
    tipsTitle: 'Before you join',
    tips: {
      room: 'Find a quiet, well-lit place.',
      permissions: 'Allow the camera and microphone when your device asks.',
      privacy: 'Nobody sees or hears you until the call starts.',
    },
  },
  unavailable: {
    inPerson: {
      title: 'This is not a video consult',
      message: 'This appointment takes place at the practice.',
    },
    cancelled: {
      title: 'This consult is cancelled',
      message: 'There is no video call for a cancelled appointment.',
    },
    over: {
      title: 'This consult is over',
      message: 'The waiting room has closed.',
    },
    colleague: {
      title: 'This is a colleague’s consult',
      message:
        'Only the booked clinician can join. To take it over, move the appointment to a slot of your own.',
    },
  },
  status: {
    preparing: 'Starting your camera…',
    joining: 'Entering the waiting room…',
    connecting: 'Connecting to {{name}}…',
    reconnecting: 'Reconnecting…',
    reconnectingDetail:
      'The connection dropped. We keep trying for 30 seconds.',
    clinicianAbsent: '{{name}} will join you here',
    clinicianReady: '{{name}} is ready for you',
    startsAt: 'Your consult starts at {{time}}',
    startsSoon: 'The call starts in a moment',
    runningLate: 'Planned for {{time}}. Please keep waiting here.',
    patientAbsent: '{{name}} is not here yet',
    patientNotified: 'We let them know that you are ready.',
    patientWaiting: '{{name}} is waiting',
    waitingSince: 'Since {{since}} · planned for {{time}}',
    elapsed: 'Call duration {{duration}}',
  },
  start: 'Start call',
  startDisabled: 'You can start once the patient is here.',
  closingSoon: 'This room closes at {{time}}. The call then ends.',
  summary: 'Patient summary',
  selfView: 'Your camera',
  remoteView: 'Video of {{name}}',
  indicators: {
    cameraOn: 'Camera is on',
    cameraOff: 'Camera is off',
    microphone: 'Microphone',
    muted: 'You are muted',
    peerMuted: '{{name}} is muted',
    peerCameraOff: '{{name}} has the camera off',
  },
  controls: {
    mute: 'Mute',
    unmute: 'Unmute',
    cameraOff: 'Camera off',
    cameraOn: 'Camera on',
    switch: 'Switch',
    switchCamera: 'Switch camera',
    switchNeedsCamera: 'Turn your camera on first.',
    switchFailed: 'We could not switch to another camera.',
    hangUp: 'Hang up',
  },
  leave: {
    title: 'Leave the video consult?',
    message: 'Your camera and microphone will switch off.',
    confirm: 'Leave',
    cancel: 'Stay',
  },
  callPracticeHint: 'Need help? Call the practice.',
  rejoin: 'Join again',
  ended: {
    leftWaitingRoom: {
      title: 'You left the waiting room',
      message: 'Your camera and microphone are off.',
    },
    hungUp: {
      title: 'The call has ended',
      message: 'Your camera and microphone are off.',
    },
    peerLeft: {
      title: 'The call has ended',
      message: '{{name}} left the call. Your camera and microphone are off.',
    },
    connectionLost: {
      title: 'The connection was lost',
      message:
        'We could not connect within 30 seconds. Check your internet connection and try again.',
    },
    permissionDenied: {
      title: 'Allow the camera and microphone',
      message:
        'A video consult needs both. Allow them for Nabij in the settings, then come back here.',
    },
    deviceUnavailable: {
      title: 'We cannot use the camera or microphone',
      message:
        'Close other apps that use them and try again, or use another device.',
    },
    replaced: {
      title: 'You joined on another device',
      message: 'The consult continues there.',
    },
    occupied: {
      title: 'Someone has already joined',
      message:
        'One person at a time can join for this appointment. Sit together, or try again when they have left.',
    },
    roomClosed: {
      title: 'The room has closed',
      message: 'It closes one hour after the planned start.',
    },
    appointmentChanged: {
      title: 'The consult has ended',
      message: 'The appointment has been finished, moved or cancelled.',
    },
    accessEnded: {
      title: 'You can no longer join this consult',
      message: 'Your access to this appointment has ended.',
    },
  },
  waitingList: {
    title: 'In the video waiting room',
    row: '{{time}} with {{staffName}} · waiting since {{since}}',
    notice: '{{name}} has been in the waiting room since {{since}}.',
  },
  errors: {
    call_not_open: 'The waiting room is not open yet.',
    call_closed: 'The waiting room has closed.',
    call_unavailable: 'There is no video call for this appointment.',
    call_occupied: 'Someone else has already joined this consult.',
    call_replaced: 'You have joined on another device.',
    call_not_started: 'The call has not started yet.',
    call_patient_absent: 'The patient is no longer in the waiting room.',
  },
} as const;
