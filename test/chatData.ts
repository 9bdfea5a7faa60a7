import {PATIENT} from '../dev/fakeBackend';
import type {Message, Thread} from '../src/api/threads';

const START_TIME = Date.parse('2027-01-08T08:00:00Z');

/** The instant `minutes` after the start of the test threads. */
export function buildTime(minutes: number) {
  return new Date(START_TIME + minutes * 60_000).toISOString();
}

export function buildThread(overrides: Partial<Thread> = {}): Thread {
  return {
    id: 'thread-1',
    patientId: PATIENT.id,
    subject: 'Rash on my forearm',
    recipientRole: 'gp',
    status: 'open',
    unreadForPatient: 0,
    updatedAt: buildTime(0),
    lastMessageAt: buildTime(0),
    preview: 'It itches at night.',
    previewSenderId: 'user-patient',
    previewSenderName: 'Anna de Vries',
    previewSenderRole: 'patient',
    previewIsFromProxy: false,
    previewAttachmentCount: 0,
    ...overrides,
  };
}

let messageCount = 0;

/** The patient's message, with an id of its own. */
export function buildMessage(overrides: Partial<Message> = {}): Message {
  messageCount += 1;
  return {
    id: `message-${messageCount}`,
    threadId: 'thread-1',
    clientId: `client-${messageCount}`,
    senderId: 'user-patient',
    senderName: 'Anna de Vries',
    senderRole: 'patient',
    isFromProxy: false,
    isInternal: false,
    body: 'It itches at night.',
    attachments: [],
    createdAt: buildTime(0),
    ...overrides,
  };
}

export function buildReply(overrides: Partial<Message> = {}): Message {
  return buildMessage({
    senderId: 'user-gp',
    senderName: 'Dr M. Visser',
    senderRole: 'gp',
    body: 'Please use the cream twice a day.',
    ...overrides,
  });
}
