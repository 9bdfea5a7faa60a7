import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  buildMedication,
  buildReview,
  buildReviewItem,
} from '../../../../test/recordData';
import {createTestDevice, renderRoute} from '../../../../test/renderApp';

const PATH = '/patients/{patientId}/repeat-requests';
const REQUESTED_AT = '2025-01-08T09:00:00Z';

function serveRepeats({backend}, medications, results = []) {
  backend.http.handle('get', PATH, () => ({medications, results, next: null}));
}

async function renderWithSelection() {
  const device = createTestDevice();
  serveRepeats(device, [buildMedication()]);
  await renderRoute(device, 'Prescriptions');
  fireEvent.press(await screen.findByRole('checkbox', {name: /Metformin/}));
  return device;
}

async function renderDecidedRequest(itemFields) {
  const device = createTestDevice();
  const items = [buildReviewItem(itemFields)];
  const request = buildReview({
    status: itemFields.status,
    canWithdraw: false,
    items,
  });
  serveRepeats(device, [], [request]);
  await renderRoute(device, 'Prescriptions', {tab: 'requests'});
  await screen.findByText('Metformin');
}

async function pressSubmit() {
  fireEvent.press(
    await screen.findByRole('button', {name: 'Submit 1 medicine'}),
  );
}

describe('PrescriptionsScreen', () => {
  it('shows why a medicine cannot be requested', async () => {
    const device = createTestDevice();
    serveRepeats(device, [
      buildMedication({openRequestAt: REQUESTED_AT}),
      buildMedication({id: 'medication-2', repeatable: false}),
    ]);

    await renderRoute(device, 'Prescriptions');

    expect(
      await screen.findByRole('checkbox', {name: /Requested on 8 January/}),
    ).toBeDisabled();
    expect(
      screen.getByRole('checkbox', {name: /Not repeatable/}),
    ).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Submit'})).toBeDisabled();
  });

  it('keeps the input after a failure and retries with the same clientId', async () => {
    const {backend} = await renderWithSelection();
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'Holiday');
    backend.http.refuse('post', PATH, 503, 'service_unavailable');
    await pressSubmit();
    await screen.findByText(/not available right now/);

    backend.http.handle('post', PATH, () => buildReview());
    await pressSubmit();

    await screen.findByRole('tab', {name: 'Requests', selected: true});
    const [first, retry] = backend.http.getRequests('post', PATH);
    expect(first.body).toMatchObject({
      medicationIds: ['medication-1'],
      note: 'Holiday',
    });
    expect(retry.body).toEqual(first.body);
  });

  it('unticks a medicine that another device requested first', async () => {
    const device = await renderWithSelection();
    device.backend.http.refuse(
      'post',
      PATH,
      409,
      'medication_already_requested',
    );
    serveRepeats(device, [buildMedication({openRequestAt: REQUESTED_AT})]);

    await pressSubmit();

    expect(await screen.findByText(/has already been requested/)).toBeVisible();
    expect(screen.getByRole('checkbox', {name: /Metformin/})).not.toBeChecked();
  });

  it('needs a connection to submit', async () => {
    const device = await renderWithSelection();

    act(() => device.setOnline(false));

    expect(
      await screen.findByText('This needs an internet connection.'),
    ).toBeVisible();
    expect(
      screen.getByRole('button', {name: 'Submit 1 medicine'}),
    ).toBeDisabled();
  });

  it('shows the progress of a request', async () => {
    await renderDecidedRequest({status: 'approved'});

    expect(await screen.findByLabelText('Step 2 of 3: Approved')).toBeVisible();
  });

  it('does not offer to withdraw a decided request', async () => {
    await renderDecidedRequest({status: 'approved'});

    expect(screen.queryByRole('button', {name: 'Withdraw request'})).toBeNull();
  });

  it('shows the requested dose beside a changed one', async () => {
    await renderDecidedRequest({
      status: 'approved',
      dose: '2 tablets',
      requestedDose: '1 tablet',
    });

    expect(
      screen.getByText(/The request was for Metformin, 1 tablet/),
    ).toBeVisible();
  });

  it('shows the reason for a rejection', async () => {
    await renderDecidedRequest({
      status: 'rejected',
      reason: 'Too early',
      decidedByName: 'Dr Visser',
    });

    expect(screen.getByText('Too early')).toBeVisible();
  });

  it('offers booking and a question after a rejection', async () => {
    await renderDecidedRequest({status: 'rejected'});

    expect(
      screen.getByRole('button', {name: 'Book an appointment'}),
    ).toBeVisible();
    expect(
      screen.getByRole('button', {name: 'Ask about a medicine'}),
    ).toBeVisible();
  });
});
