import {act, screen} from '@testing-library/react-native';
import {CHILD} from '../../../dev/fakeBackend';
import {buildThread, buildTime} from '../../../test/chatData';
import {createChatDevice} from '../../../test/chatDevice';
import {flushUpdates, renderRoute} from '../../../test/renderApp';
import {ThreadCardView} from './ThreadCardView';

jest.mock('./ThreadCardView', () => ({
  ThreadCardView: jest.fn(
    jest.requireActual('./ThreadCardView').ThreadCardView,
  ),
}));

async function emitThread(device, overrides) {
  act(() =>
    device.backend.socket.emit('thread:update', buildThread(overrides)),
  );
  await flushUpdates();
}

async function openList(device = createChatDevice()) {
  await renderRoute(device, 'Chat');
  await screen.findByText('Rash on my forearm');
  return device;
}

it('states the status and unread count of a reply in words', async () => {
  const device = await openList();

  await emitThread(device, {
    updatedAt: buildTime(1),
    status: 'answered',
    unreadForPatient: 2,
    preview: '',
    previewAttachmentCount: 1,
    previewSenderId: 'user-gp',
    previewSenderName: 'Dr Visser',
  });

  expect(
    screen.getByRole('button', {
      name: /Dr Visser: 1 attachment, Answered, 2 new messages$/,
    }),
  ).toBeOnTheScreen();
});

it('re-renders only the row that an event changes', async () => {
  const device = await openList();
  const olderThread = {
    id: 'thread-2',
    subject: 'Knee',
    lastMessageAt: buildTime(-9),
  };
  await emitThread(device, olderThread);
  jest.mocked(ThreadCardView).mockClear();

  await emitThread(device, {
    ...olderThread,
    status: 'closed',
    updatedAt: buildTime(1),
  });

  expect(
    jest.mocked(ThreadCardView).mock.calls.map(([{title}]) => title),
  ).toEqual(['Knee']);
});

it("ignores an outdated event and another profile's thread", async () => {
  const device = await openList();

  await emitThread(device, {status: 'closed', updatedAt: buildTime(-1)});
  await emitThread(device, {
    id: 'thread-2',
    subject: 'Earache',
    patientId: CHILD.id,
  });

  expect(screen.queryByText('Closed')).toBeNull();
  expect(screen.queryByText('Earache')).toBeNull();
});
