import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  buildMessage,
  buildReply,
  buildThread,
  buildTime,
} from '../../test/chatData';
import {createChatDevice} from '../../test/chatDevice';
import {buildStaffThread, createInboxDevice} from '../../test/inboxData';
import {
  createTestDevice,
  flushUpdates,
  renderRoute,
} from '../../test/renderApp';
import {buildSchedule, buildSlot} from '../../test/schedulingData';
import {toInstant} from '../utils/calendarDates';

const mockRenderedTexts: string[] = [];

// A row's texts render exactly when the row does, so each text gets a profiler.
jest.mock('../components/AppText', () => {
  const {Profiler} = require('react');
  const {AppText} = jest.requireActual('../components/AppText');
  return {
    AppText: props => (
      <Profiler
        id={String(props.children)}
        onRender={text => mockRenderedTexts.push(text)}>
        <AppText {...props} />
      </Profiler>
    ),
  };
});

const ROW_NAMES = ['Row 1', 'Row 2', 'Row 3', 'Row 4'];

/** Returns the rows that render between `emitEvent` and the display of `expectedText`. */
async function listRenderedRows(emitEvent: () => void, expectedText: string) {
  await screen.findByText('Row 4');
  await flushUpdates();
  mockRenderedTexts.length = 0;
  act(emitEvent);
  await waitFor(() => expect(mockRenderedTexts).toContain(expectedText));
  await flushUpdates();
  return ROW_NAMES.filter(name => mockRenderedTexts.includes(name));
}

it('renders only the changed inbox row when another one leaves', async () => {
  const threads = ROW_NAMES.map(subject =>
    buildStaffThread({id: subject, subject}),
  );
  const {device, inbox, socket} = createInboxDevice(threads);
  await renderRoute(device, 'Inbox');

  const renderedRows = await listRenderedRows(() => {
    const changedThread = {...threads[2], preview: 'Changed'};
    inbox.threads = [threads[1], changedThread, threads[3]];
    socket.emit('thread:update', changedThread);
  }, 'Changed');

  expect(renderedRows).toEqual(['Row 3']);
});

it('renders only the chat list row that moves to the top', async () => {
  const threads = ROW_NAMES.map((subject, index) =>
    buildThread({id: subject, subject, lastMessageAt: buildTime(-index)}),
  );
  const device = createChatDevice();
  device.backend.http.handle('get', '/patients/{patientId}/threads', () => ({
    results: threads,
    next: null,
  }));
  await renderRoute(device, 'Chat');

  const renderedRows = await listRenderedRows(
    () =>
      device.backend.socket.emit('thread:update', {
        ...threads[2],
        preview: 'Changed',
        lastMessageAt: buildTime(1),
        updatedAt: buildTime(1),
      }),
    'You: Changed',
  );

  expect(renderedRows).toEqual(['Row 3']);
});

it('renders no earlier message when a reply arrives', async () => {
  const thread = buildThread();
  const device = createChatDevice(
    thread,
    ROW_NAMES.map((body, index) =>
      buildMessage({body, createdAt: buildTime(index)}),
    ),
  );
  await renderRoute(device, 'Thread', {threadId: thread.id});

  const renderedRows = await listRenderedRows(
    () =>
      device.backend.socket.emit('message:new', {
        patientId: thread.patientId,
        message: buildReply({body: 'Added', createdAt: buildTime(9)}),
      }),
    'Added',
  );

  expect(renderedRows).toEqual([]);
});

it('renders only the changed slot when an earlier one is removed', async () => {
  const device = createTestDevice('assistant');
  let patientNames: (string | null)[] = ROW_NAMES;
  device.backend.http.handle('get', '/schedule', ({query: {date}}) =>
    buildSchedule(
      date,
      patientNames.flatMap((patientName, index) =>
        patientName
          ? buildSlot(
              `slot-${index}`,
              toInstant(date, `09:${index}0`, 'Europe/Amsterdam'),
              {
                state: 'booked',
                appointment: {
                  id: `appointment-${index}`,
                  state: 'booked',
                  patientName,
                },
              },
            )
          : [],
      ),
    ),
  );
  await renderRoute(device, 'Schedule');
  fireEvent.press(await screen.findByRole('button', {name: 'Next week'}));

  const renderedRows = await listRenderedRows(() => {
    patientNames = [null, 'Row 2', 'Changed', 'Row 4'];
    device.backend.socket.emit('resource:update', {
      resource: 'slots',
      patientId: null,
    });
  }, 'Changed');

  expect(renderedRows).toEqual([]);
});
