import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {FakeRefusal} from '../../../../dev/fakeBackend';
import {buildMessage, buildReply, buildTime} from '../../../../test/chatData';
import {buildStaffThread, createInboxDevice} from '../../../../test/inboxData';
import {flushUpdates, renderRoute} from '../../../../test/renderApp';

const FIRST = buildStaffThread();
const HELD_BY_COLLEAGUE = buildStaffThread(
  {id: 'thread-2'},
  {assigneeId: 'colleague'},
);
const FOR_GP = buildStaffThread({id: 'thread-3', recipientRole: 'gp'});
const NEXT = buildStaffThread(
  {id: 'thread-4'},
  {patientGivenName: 'Pieter', patientFamilyName: 'Smit'},
);

async function openThread() {
  const context = createInboxDevice([FIRST, HELD_BY_COLLEAGUE, FOR_GP, NEXT]);
  const sendMessage = jest.fn(({clientId, body, isInternal = false}) => ({
    message: buildReply({
      clientId,
      body,
      isInternal,
      senderId: 'user-assistant',
      createdAt: buildTime(5),
    }),
    thread: buildStaffThread(
      {updatedAt: buildTime(5)},
      isInternal ? {} : {waitingSince: null},
    ),
  }));
  context.socket.handle('message:send', sendMessage);
  await renderRoute(context.device, 'StaffThread', {
    threadId: FIRST.id,
    filter: 'open',
  });
  // Jest's window has large text, which collapses the toolbar.
  await pressControl('Status and actions');
  return {...context, sendMessage};
}

async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushUpdates();
}

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

async function sendText(text: string) {
  typeMessage(text);
  await pressControl('Send');
}

it('sends a reply with the time of the newest message shown', async () => {
  const {sendMessage} = await openThread();

  await sendText('It is on its way.');

  expect(sendMessage).toHaveBeenCalledWith(
    expect.objectContaining({isInternal: false, seenUntil: buildTime(0)}),
  );
});

it("offers the next thread that is the user's to answer after a reply", async () => {
  await openThread();
  expect(screen.queryByRole('button', {name: /^Next/})).toBeNull();

  await sendText('It is on its way.');
  await pressControl('Next: Pieter Smit');

  expect(
    await screen.findByRole('heading', {name: /^Pieter Smit/}),
  ).toBeOnTheScreen();
});

it('looks for the next thread on later pages', async () => {
  const {device, http} = createInboxDevice([
    buildStaffThread({}, {waitingSince: null}),
  ]);
  http.handle('get', '/inbox', ({query}) => ({
    ...(query?.cursor
      ? {results: [NEXT], next: null}
      : {results: [FOR_GP], next: 'page-2'}),
    counts: {open: 2, mine: 0, gp: 1},
  }));

  await renderRoute(device, 'StaffThread', {
    threadId: FIRST.id,
    filter: 'open',
  });

  expect(
    await screen.findByRole('button', {name: 'Next: Pieter Smit'}),
  ).toBeOnTheScreen();
});

it("keeps a note's text out of the reply", async () => {
  const {sendMessage} = await openThread();
  await pressControl('Internal note', 'radio');
  typeMessage('Third request this week.');

  await pressControl('Reply', 'radio');
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  await pressControl('Internal note', 'radio');
  await pressControl('Send');

  expect(sendMessage).toHaveBeenCalledWith(
    expect.objectContaining({
      isInternal: true,
      body: 'Third request this week.',
    }),
  );
});

it('keeps the text of a reply that is refused for an unseen message', async () => {
  const {socket} = await openThread();
  socket.handle('message:send', () => {
    throw new FakeRefusal(409, 'unseen_messages');
  });

  await sendText('It is on its way.');
  expect(screen.queryByRole('button', {name: /^Next/})).toBeNull();
  await pressControl('Edit');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'It is on its way.',
  );
});

it('leads from the inbox back to a reply that failed', async () => {
  const {socket} = await openThread();
  socket.handle('message:send', () => {
    throw new FakeRefusal(409, 'unseen_messages');
  });
  await sendText('It is on its way.');

  await pressControl('Back');
  await pressControl(/1 message was not sent/);

  expect(
    await screen.findByRole('button', {name: 'Send anyway'}),
  ).toBeOnTheScreen();
});

it("appends a template with the patient's name to the typed text", async () => {
  const {http} = await openThread();
  http.handle('get', '/reply-templates', () => ({
    results: [{id: 'template-1', title: 'Thanks', body: 'Thank you, {Naam}.'}],
  }));
  typeMessage('All fine.');

  await pressControl('Templates');
  await pressControl(/^Thanks/);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue(
    'All fine.\n\nThank you, Anna.',
  );
});

it('shows who holds the thread when a colleague claimed it first', async () => {
  const {http, inbox} = await openThread();
  http.refuse('post', '/threads/{threadId}/claim', 409, 'assignee_changed');
  inbox.threads = [
    buildStaffThread(
      {updatedAt: buildTime(1)},
      {assigneeId: 'colleague', assigneeName: 'Lotte Jansen'},
    ),
  ];

  await pressControl('Claim');

  expect(
    await screen.findByRole('button', {name: 'Take over'}),
  ).toBeOnTheScreen();
  expect(screen.getByText('Lotte Jansen')).toBeOnTheScreen();
});

it('retries a failed forward with the same note and clientId', async () => {
  const {http} = await openThread();
  http.refuse(
    'post',
    '/threads/{threadId}/forward',
    503,
    'service_unavailable',
  );
  await pressControl('Forward');
  fireEvent.changeText(
    screen.getByLabelText('Internal note (optional)'),
    'Please advise',
  );

  await pressControl('Forward conversation');
  await screen.findByText(/not available right now/);
  await pressControl('Forward conversation');

  const [first, second] = http.getRequests(
    'post',
    '/threads/{threadId}/forward',
  );
  expect(first?.body).toMatchObject({
    recipientRole: 'gp',
    note: 'Please advise',
  });
  expect(second?.body).toEqual(first?.body);
});

it('opens the next thread after a close', async () => {
  const {http} = await openThread();
  http.handle('post', '/threads/{threadId}/close', () => ({
    ...FIRST,
    status: 'closed',
  }));

  await pressControl('Close');
  await pressControl('Close conversation');

  expect(
    await screen.findByRole('heading', {name: /^Pieter Smit/}),
  ).toBeOnTheScreen();
});

it('does not count a message that arrives behind the close dialog as seen', async () => {
  const {http, socket} = await openThread();
  http.refuse('post', '/threads/{threadId}/close', 409, 'unseen_messages');
  await pressControl('Close');
  act(() =>
    socket.emit('message:new', {
      patientId: FIRST.patientId,
      message: buildMessage({createdAt: buildTime(3)}),
    }),
  );

  await pressControl('Close conversation');

  await waitFor(() =>
    expect(screen.queryByText('Close without an answer?')).toBeNull(),
  );
  expect(
    http.getRequests('post', '/threads/{threadId}/close')[0]?.body,
  ).toEqual({seenUntil: buildTime(0)});
});

it('moves typed text to a new message when a colleague closes the thread', async () => {
  const {http, socket} = await openThread();
  http.handle('get', '/patients/{patientId}/message-recipient', () => ({
    givenName: 'Anna',
    familyName: 'de Vries',
    birthDate: '1968-03-14',
    isReachable: true,
  }));
  typeMessage('One more thing.');

  act(() =>
    socket.emit('thread:update', {
      ...FIRST,
      status: 'closed',
      updatedAt: buildTime(2),
    }),
  );
  await pressControl('New message');

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue(
    'One more thing.',
  );
});
