import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildReview, buildReviewItem} from '../../../../test/recordData';
import {createTestDevice, renderRoute} from '../../../../test/renderApp';
import {navigationRef} from '../../../navigation/navigationRef';

const REVIEW_PATH = '/repeat-requests/{requestId}';
const DECISIONS_PATH = '/repeat-requests/{requestId}/decisions';

async function renderReview(role, overrides = {}) {
  const device = createTestDevice(role);
  const review = buildReview(overrides);
  device.backend.http.handle('get', REVIEW_PATH, () => review);
  device.backend.http.handle('post', DECISIONS_PATH, () => review);
  await renderRoute(device, 'RepeatReview', {requestId: review.id});
  await screen.findAllByText(review.patientName);
  return device.backend;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

function updateReview(backend, overrides) {
  backend.http.handle('get', REVIEW_PATH, () => buildReview(overrides));
  act(() =>
    backend.socket.emit('resource:update', {
      resource: 'repeats',
      patientId: null,
    }),
  );
}

it('shows the allergies and the previous request', async () => {
  await renderReview('assistant', {
    items: [
      buildReviewItem({
        previousRequestAt: '2024-10-01T09:00:00Z',
        previousStatus: 'ready',
      }),
    ],
    record: {
      allergies: [{id: 'entry-1', title: 'Penicillin'}],
      episodes: [],
      medications: [],
    },
  });

  expect(screen.getByText('Penicillin')).toBeVisible();
  expect(
    screen.getByText('Previous request: 1 October 2024 (ready)'),
  ).toBeVisible();
});

it('offers an assistant no decision', async () => {
  await renderReview('assistant');

  expect(screen.queryByRole('button', {name: /Approve|Reject/})).toBeNull();
});

it('confirms a rejection', async () => {
  await renderReview('gp');
  await pressButton('Reject, Metformin');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Too early');

  await pressButton('Reject and tell patient');

  expect(await screen.findByText('You rejected Metformin.')).toBeOnTheScreen();
});

it('acknowledges only the change that the confirmation showed', async () => {
  const stoppedItem = buildReviewItem({
    id: 'item-2',
    name: 'Oxazepam',
    medicationChange: 'stopped',
    medicationVersion: 2,
  });
  const backend = await renderReview('gp', {
    items: [buildReviewItem(), stoppedItem],
  });
  await pressButton('Approve all 2');
  expect(await screen.findByText('Changed since the request')).toBeVisible();
  const changedItem = buildReviewItem({
    medicationChange: 'notRepeatable',
    medicationVersion: 2,
  });
  updateReview(backend, {items: [changedItem, stoppedItem]});
  await screen.findByText(/no longer repeatable/, {
    includeHiddenElements: true,
  });

  await pressButton('Approve anyway');

  await screen.findByText(/^Approved\. Issue/);
  const [{body}] = backend.http.getRequests('post', DECISIONS_PATH);
  expect(body.decisions.map(decision => decision.acknowledgedVersion)).toEqual([
    null,
    2,
  ]);
});

it('warns of a deactivated patient and offers no approval', async () => {
  await renderReview('gp', {
    isPatientActive: false,
    items: [
      buildReviewItem(),
      buildReviewItem({id: 'item-2', name: 'Oxazepam'}),
    ],
  });

  expect(screen.getByRole('alert')).toHaveTextContent(/^Patient deactivated/);
  expect(screen.queryByRole('button', {name: /Approve/})).toBeNull();
});

it('does not promise to tell a deactivated patient of a rejection', async () => {
  await renderReview('gp', {isPatientActive: false});

  await pressButton('Reject, Metformin');

  expect(await screen.findByRole('button', {name: 'Reject'})).toBeVisible();
  expect(screen.queryByText('The patient reads this.')).toBeNull();
});

it('sends no rejection without a reason', async () => {
  const backend = await renderReview('gp');
  await pressButton('Reject, Metformin');

  await pressButton('Reject and tell patient');

  expect(await screen.findByText(/^Tell the patient why/)).toBeVisible();
  expect(backend.http.getRequests('post', DECISIONS_PATH)).toEqual([]);
});

it('shows a note that a colleague saved while the user was typing', async () => {
  const backend = await renderReview('assistant');
  await pressButton('Add a note for the GP');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Mine');

  updateReview(backend, {staffNote: 'Theirs', staffNoteByName: 'Lotte Jansen'});

  expect(
    await screen.findByRole('button', {name: 'Replace the note'}),
  ).toBeVisible();
  expect(screen.getByText(/this note from Lotte Jansen$/)).toBeVisible();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Mine');
});

async function reopenReview() {
  const {params} = navigationRef.getCurrentRoute();
  await pressButton('Close');
  await pressButton('Back');
  act(() => navigationRef.navigate('RepeatReview', params));
}

it('keeps an unsaved note when the review is left', async () => {
  await renderReview('assistant');
  await pressButton('Add a note for the GP');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Check-up is due');

  await reopenReview();

  await pressButton('Finish your unsaved note');
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue(
    'Check-up is due',
  );
});

it('keeps a rejection reason when the review is left', async () => {
  await renderReview('gp');
  await pressButton('Reject, Metformin');
  fireEvent.changeText(await screen.findByLabelText('Reason'), 'Too early');

  await reopenReview();

  await pressButton('Reject, Metformin');
  expect(await screen.findByLabelText('Reason')).toHaveDisplayValue(
    'Too early',
  );
});
