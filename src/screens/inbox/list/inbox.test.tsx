import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildStaffThread, createInboxDevice} from '../../../../test/inboxData';
import {createTestDevice, renderRoute} from '../../../../test/renderApp';

it('names the patient, the proxy who wrote and the origin in one row', async () => {
  const thread = buildStaffThread(
    {previewIsFromProxy: true, previewSenderName: 'Elif Çelik'},
    {patientGivenName: 'Noor', triageSessionId: 'session-1'},
  );
  await renderRoute(createInboxDevice([thread]).device, 'Inbox');

  expect(
    await screen.findByRole('button', {
      name: /^Noor.*waiting.*Elif Çelik: It itches.*From triage.*Unassigned/,
    }),
  ).toBeOnTheScreen();
});

it('shows a new thread and its count when an event arrives', async () => {
  const {device, inbox, socket} = createInboxDevice([]);
  await renderRoute(device, 'Inbox');
  await screen.findByText('Nobody is waiting');

  inbox.threads = [buildStaffThread()];
  act(() => socket.emit('thread:update', buildStaffThread()));

  expect(
    await screen.findByRole('button', {name: /^Anna de Vries/}),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Open 1'})).toBeOnTheScreen();
});

it("starts a GP on the GP's list", async () => {
  const device = createTestDevice('gp');
  await renderRoute(device, 'Inbox');

  expect(device.backend.http.getRequests('get', '/inbox')[0]?.query).toEqual({
    filter: 'gp',
  });
});

it('reports a failed load instead of an empty inbox', async () => {
  const {device, http} = createInboxDevice();
  http.refuse('get', '/inbox', 400, 'invalid_input');
  await renderRoute(device, 'Inbox');

  expect(
    await screen.findByText('We could not load the conversations'),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Nobody is waiting')).toBeNull();
});

it('searches once for a word that is typed quickly', async () => {
  const {device, http} = createInboxDevice([]);
  http.handle('post', '/inbox/search', () => ({
    results: [buildStaffThread()],
    next: null,
  }));
  await renderRoute(device, 'InboxArchive', {isSearchFocused: true});

  ['v', 'vr', 'vries '].forEach(text =>
    fireEvent.changeText(screen.getByLabelText('Search conversations'), text),
  );

  await screen.findByRole('button', {name: /^Anna de Vries/});
  expect(
    http.getRequests('post', '/inbox/search').map(({body}) => body),
  ).toEqual([{search: 'vries'}]);
});
