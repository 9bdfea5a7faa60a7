import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {PATIENT} from '../../../../dev/fakeBackend';
import {buildEntry} from '../../../../test/recordData';
import {createTestDevice, renderRoute} from '../../../../test/renderApp';

const ENTRIES_PATH = '/patients/{patientId}/record-entries';
const DRAFT = buildEntry({
  status: 'draft',
  publishedAt: null,
  publishedByName: null,
});
const DRAFT_PARAMS = {
  patientId: PATIENT.id,
  entryId: DRAFT.id,
  kind: 'episode',
};

function serveEntries({backend}, results) {
  backend.http.handle('get', ENTRIES_PATH, () => ({
    results,
    next: null,
    medications: [],
    patientName: 'Anna de Vries',
    patientBirthDate: '1968-03-14',
  }));
}

async function renderAs(role, route, params) {
  const device = createTestDevice(role);
  serveEntries(device, [DRAFT]);
  await renderRoute(device, route, params);
  return device;
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', {name}));
}

async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

function editAsColleague(device, overrides) {
  serveEntries(device, [
    {...DRAFT, version: 2, updatedByName: 'Lotte Jansen', ...overrides},
  ]);
  act(() =>
    device.backend.socket.emit('resource:update', {
      resource: 'record',
      patientId: PATIENT.id,
    }),
  );
}

it("stores nothing of a patient's record on a staff device", async () => {
  const {adapters} = await renderAs('gp', 'RecordEntry', DRAFT_PARAMS);
  await screen.findByRole('button', {name: 'Edit'});

  const keys = await adapters.keyValueStorage.getAllKeys();
  expect(keys.filter(key => key.includes(PATIENT.id))).toEqual([]);
});

it('offers an assistant editing and no publishing', async () => {
  await renderAs('assistant', 'RecordEntry', DRAFT_PARAMS);

  expect(await screen.findByRole('button', {name: 'Edit'})).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Publish'})).toBeNull();
});

it('publishes the version that was on screen when the dialog opened', async () => {
  const path = '/record-entries/{entryId}/publish';
  const device = await renderAs('gp', 'RecordEntry', DRAFT_PARAMS);
  device.backend.http.refuse('post', path, 409, 'record_conflict');
  await pressButton('Publish');
  editAsColleague(device, {title: 'Unseen'});
  await screen.findByText('Unseen', {includeHiddenElements: true});

  await pressButton('Publish entry');

  expect(
    await screen.findByText(/A colleague has just changed this/),
  ).toBeVisible();
  expect(device.backend.http.getRequests('post', path)[0].body).toEqual({
    version: 1,
  });
});

it.each([
  ['a value that is not a number', {Value: '1.200,5'}, /^Enter a number/],
  [
    'a reversed range',
    {Value: '8', 'Range from': '10', 'Range to': '9,5'},
    /must not be below/,
  ],
  ['neither a value nor a comment', {}, /^Enter a value, or/],
])('refuses a lab result with %s', async (_name, fields, expectedError) => {
  const device = await renderAs('gp', 'RecordEntryForm', {
    patientId: PATIENT.id,
    kind: 'lab',
  });
  for (const [label, text] of Object.entries({
    Test: 'Haemoglobin',
    ...fields,
  })) {
    await typeText(label, text);
  }

  await pressButton('Publish');

  expect(await screen.findByText(expectedError)).toBeVisible();
  expect(device.backend.http.getRequests('post', ENTRIES_PATH)).toEqual([]);
});

it('keeps typed text and replaces a colleague’s edit only after a choice', async () => {
  const path = '/record-entries/{entryId}';
  const device = await renderAs('assistant', 'RecordEntryForm', DRAFT_PARAMS);
  device.backend.http.handle('put', path, () => DRAFT);
  await typeText('Complaint or diagnosis', 'Mine');

  editAsColleague(device, {title: 'Theirs'});
  expect(await screen.findByText('Theirs')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Save draft'})).toBeDisabled();
  await pressButton('Keep my version');
  await pressButton('Save draft');

  await waitFor(() =>
    expect(device.backend.http.getRequests('put', path)).toMatchObject([
      {body: {version: 2, content: {title: 'Mine'}}},
    ]),
  );
  await screen.findByText(/^Draft saved/);
});

it('cannot save a draft that a GP has published meanwhile', async () => {
  const device = await renderAs('assistant', 'RecordEntryForm', DRAFT_PARAMS);
  await typeText('Complaint or diagnosis', 'Mine');

  editAsColleague(device, {status: 'published'});

  expect(await screen.findByText(/status is now “Published”/)).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Save draft'})).toBeNull();
});

it('refuses an oversized letter without uploading it', async () => {
  const {adapters} = await renderAs('gp', 'RecordEntryForm', {
    patientId: PATIENT.id,
    kind: 'letter',
  });
  const file = {
    uri: 'file:///a.pdf',
    name: 'a.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 12 * 1024 * 1024,
  };
  adapters.picker.pickPdf.mockResolvedValue({status: 'picked', files: [file]});

  await pressButton('Choose PDF');

  expect(await screen.findByText(/too large/)).toBeVisible();
  expect(adapters.files.upload).not.toHaveBeenCalled();
});
