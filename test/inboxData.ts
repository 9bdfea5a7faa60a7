import type {StaffThread} from '../src/api/inbox';
import type {Message} from '../src/api/threads';
import {buildMessage, buildThread, buildTime} from './chatData';
import {createTestDevice} from './testDevice';

/** An unassigned thread of Anna de Vries that waits for an assistant. */
export function buildStaffThread(
  overrides: Partial<Omit<StaffThread, 'staff'>> = {},
  staff: Partial<StaffThread['staff']> = {},
): StaffThread {
  return {
    ...buildThread({recipientRole: 'assistant', ...overrides}),
    staff: {
      assigneeId: null,
      assigneeName: null,
      waitingSince: buildTime(0),
      forwardedById: null,
      patientReadUntil: null,
      triageSessionId: null,
      patientGivenName: 'Anna',
      patientFamilyName: 'de Vries',
      patientBirthDate: '1968-03-14',
      ...staff,
    },
  };
}

/** An assistant's device. The backend lists `inbox.threads`, each with `inbox.messages`. */
export function createInboxDevice(threads = [buildStaffThread()]) {
  const device = createTestDevice('assistant');
  const inbox: {threads: StaffThread[]; messages: Message[]} = {
    threads,
    messages: [buildMessage()],
  };
  const {http} = device.backend;
  http.handle('get', '/inbox', () => ({
    results: inbox.threads,
    next: null,
    counts: {open: inbox.threads.length, mine: 0, gp: 0},
  }));
  http.handle('get', '/threads/{threadId}/messages', ({url}) => ({
    thread: inbox.threads.find(({id}) => url.includes(id))!,
    results: [...inbox.messages].reverse(),
    next: null,
  }));
  return {device, inbox, http, socket: device.backend.socket};
}
