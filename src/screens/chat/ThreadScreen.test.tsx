import {act, fireEvent, screen} from '@testing-library/react-native';
import {FakeRefusal} from '../../../dev/fakeBackend';
import {
  buildMessage,
  buildReply,
  buildThread,
  buildTime,
} from '../../../test/chatData';
import {
  createChatDevice,
  getComposer,
  pressButtonSync,
} from '../../../test/chatDevice';
import {flushUpdates, renderRoute, setAppState} from '../../../test/renderApp';
import {Bubble} from './Bubble';

// Each row renders one Bubble, which makes its calls a count of row renders.
jest.mock('./Bubble', () => ({
  Bubble: jest.fn(jest.requireActual('./Bubble').Bubble),
}));

const REPLY = buildReply({createdAt: buildTime(10)});

async function openThread(device = createChatDevice()) {
  const services = await renderRoute(device, 'Thread', {threadId: 'thread-1'});
  await screen.findByLabelText('Message');
  await flushUpdates();
  return {device, services};
}

function sendText(text) {
  fireEvent.changeText(getComposer(), text);
  pressButtonSync('Send');
}

function buildMessages(count) {
  return Array.from({length: count}, (_, index) =>
    buildMessage({
      body: `Reading ${index}`,
      createdAt: buildTime(index - count),
    }),
  );
}

const getRenderedBodies = () =>
  jest.mocked(Bubble).mock.calls.map(([{body}]) => body);
const getReadRequests = device =>
  device.backend.http.getRequests('post', '/threads/{threadId}/read');

it('shows a sent message in the same frame, then as one sent bubble', async () => {
  await openThread();

  sendText('Can I swim?');

  expect(screen.getByText('Can I swim?')).toBeOnTheScreen();
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(getComposer()).toHaveDisplayValue('');
  await flushUpdates();
  expect(screen.getAllByText(/· Sent$/)).toHaveLength(2);
  expect(screen.getAllByText('Can I swim?')).toHaveLength(1);
});

it('re-renders no row while the user types', async () => {
  await openThread(createChatDevice(buildThread(), buildMessages(3)));
  expect(getRenderedBodies()).toContain('Reading 2');
  jest.mocked(Bubble).mockClear();

  for (const text of ['H', 'He', 'Hey']) {
    fireEvent.changeText(getComposer(), text);
    await flushUpdates();
  }

  expect(getRenderedBodies()).toEqual([]);
});

it('renders only the new row when a reply arrives', async () => {
  const {device} = await openThread(
    createChatDevice(buildThread(), buildMessages(3)),
  );
  jest.mocked(Bubble).mockClear();

  await device.publishMessage(REPLY, {status: 'answered', unreadForPatient: 1});
  await flushUpdates();

  expect(getRenderedBodies()).toEqual([REPLY.body]);
});

it('renders a bounded number of rows for 2,000 loaded messages', async () => {
  await openThread(createChatDevice(buildThread(), buildMessages(2000)));

  expect(getRenderedBodies()).toContain('Reading 1999');
  expect(new Set(getRenderedBodies()).size).toBeLessThan(30);
});

it('names the staff member and the other family member who wrote', async () => {
  const fromProxy = buildMessage({
    senderId: 'user-son',
    senderName: 'Tom de Vries',
    isFromProxy: true,
  });

  await openThread(createChatDevice(buildThread(), [fromProxy, REPLY]));

  expect(screen.getByText('Tom de Vries')).toBeOnTheScreen();
  expect(screen.getByText('Dr M. Visser · GP')).toBeOnTheScreen();
});

it("separates days at midnight in the practice's timezone", async () => {
  const messages = [
    '2025-03-03T22:50:00Z',
    '2025-03-03T23:10:00Z',
    '2025-03-04T09:00:00Z',
  ].map(createdAt => buildMessage({createdAt}));

  await openThread(createChatDevice(buildThread(), messages));

  expect(screen.getAllByText(/March 2025$/)).toHaveLength(2);
  expect(screen.getByText('Tuesday 4 March 2025')).toBeOnTheScreen();
});

it('marks a reply as read only once the app is back in the foreground', async () => {
  const {device} = await openThread();
  await setAppState('background');

  await device.publishMessage(REPLY, {unreadForPatient: 1});
  expect(getReadRequests(device)).toEqual([]);

  await setAppState('active');
  await flushUpdates();
  expect(getReadRequests(device).at(-1)?.body).toEqual({
    seenUntil: REPLY.createdAt,
  });
});

it('leaves a reply unread while the user reads earlier messages', async () => {
  const {device} = await openThread();
  fireEvent.scroll(screen.getByLabelText('Messages'), {
    nativeEvent: {
      contentOffset: {x: 0, y: 0},
      contentSize: {width: 400, height: 3000},
      layoutMeasurement: {width: 400, height: 600},
    },
  });

  await device.publishMessage(REPLY, {unreadForPatient: 1});

  expect(screen.getByRole('button', {name: 'New reply'})).toBeOnTheScreen();
  expect(getReadRequests(device)).toEqual([]);
});

it('counts characters near the limit and keeps a text that exceeds it', async () => {
  await openThread();

  fireEvent.changeText(getComposer(), 'a'.repeat(1799));
  expect(screen.queryByText(/of 2000$/)).toBeNull();
  fireEvent.changeText(getComposer(), 'a'.repeat(2001));
  await flushUpdates();

  expect(screen.getByText('2001 of 2000')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/too long/);
  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

it('counts a failed message for the sign-out warning until it is deleted', async () => {
  const {device, services} = await openThread();
  device.backend.socket.handle('message:send', () => {
    throw new FakeRefusal(500, 'server_error');
  });
  sendText('Can I swim?');
  await screen.findByText('Not sent');
  expect(services.unsentMessageCount.getState()).toBe(1);

  pressButtonSync('Delete');
  await flushUpdates();
  pressButtonSync('Delete message');
  await flushUpdates();

  expect(screen.queryByText('Can I swim?')).toBeNull();
  expect(services.unsentMessageCount.getState()).toBe(0);
});

it('learns from a refusal that the thread has closed', async () => {
  const {device} = await openThread();
  device.backend.http.handle('get', '/threads/{threadId}/messages', () => ({
    thread: buildThread({status: 'closed', updatedAt: buildTime(1)}),
    results: [REPLY],
    next: null,
  }));
  device.backend.socket.handle('message:send', () => {
    throw new FakeRefusal(409, 'thread_closed');
  });

  sendText('Can I swim?');

  expect(
    await screen.findByText('This conversation is closed'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Can I swim?')).toBeOnTheScreen();
});

it('shows a reply that arrives during the first request', async () => {
  const device = createChatDevice();
  const {http, socket} = device.backend;
  const pages = [
    new Promise(() => {}),
    {thread: buildThread(), results: [REPLY], next: null},
  ];
  http.handle('get', '/threads/{threadId}/messages', () => pages.shift());
  await renderRoute(device, 'Thread', {threadId: 'thread-1'});

  act(() =>
    socket.emit('message:new', {patientId: 'patient-anna', message: REPLY}),
  );

  expect(await screen.findByText(REPLY.body)).toBeOnTheScreen();
});

it('shows no composer for a thread that the server denies', async () => {
  const device = createChatDevice();
  device.backend.http.refuse(
    'get',
    '/threads/{threadId}/messages',
    404,
    'not_found',
  );

  await renderRoute(device, 'Thread', {threadId: 'thread-9'});

  expect(await screen.findByText(/We cannot find this/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
