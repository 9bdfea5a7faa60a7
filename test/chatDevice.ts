import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Message, Thread} from '../src/api/threads';
import {buildMessage, buildThread, buildTime} from './chatData';
import {createTestDevice, flushUpdates} from './renderApp';

/** A patient's device whose backend has one thread. `messages` are oldest first. */
export function createChatDevice(
  thread = buildThread(),
  messages = [buildMessage()],
) {
  const device = createTestDevice();
  const {http, socket} = device.backend;
  const server = {thread, messages};
  http.handle('get', '/patients/{patientId}/threads', ({url}) => ({
    results: url.includes(thread.patientId) ? [server.thread] : [],
    next: null,
  }));
  http.handle('get', '/threads/{threadId}/messages', () => ({
    thread: server.thread,
    results: [...server.messages].reverse(),
    next: null,
  }));
  http.handle('post', '/threads/{threadId}/read', () => {
    server.thread = {
      ...server.thread,
      unreadForPatient: 0,
      updatedAt: buildTime(99),
    };
    return server.thread;
  });
  socket.handle('message:send', ({threadId, clientId, body}) => ({
    message: buildMessage({threadId, clientId, body, createdAt: buildTime(50)}),
    thread: {...server.thread, id: threadId},
  }));

  return {
    ...device,
    getSentPayloads: () => socket.receivedEvents.map(({payload}) => payload),
    /** Stores `message` and publishes its two events. */
    async publishMessage(message: Message, changes: Partial<Thread> = {}) {
      server.messages = [...server.messages, message];
      server.thread = {
        ...server.thread,
        updatedAt: message.createdAt,
        ...changes,
      };
      act(() => {
        socket.emit('message:new', {patientId: thread.patientId, message});
        socket.emit('thread:update', server.thread);
      });
      await flushUpdates();
    },
  };
}

export function getComposer() {
  return screen.getByLabelText('Message');
}

/** Unlike `pressButton`, lets a test see the frame that directly follows the press. */
export function pressButtonSync(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', {name}));
}
