import {fireEvent, screen} from '@testing-library/react-native';
import {findHeading, pressButton} from '../../../test/forms';
import {createTestDevice, renderRoute} from '../../../test/renderApp';
import {MAX_IMPORT_BYTES} from '../../api/patientImport';

const FILE = {
  uri: 'file:///patients.csv',
  name: 'patients.csv',
  mimeType: 'text/csv',
  sizeBytes: 100,
};
const NO_COUNTS = {added: 0, changed: 0, unchanged: 0, problem: 0};
const ROW = {
  line: 2,
  outcome: 'added',
  name: 'Noor Çelik',
  birthDate: '1952-03-01',
  patientNumber: '00123',
  problems: [],
  changes: [],
};
const CLEAN_PREVIEW = {
  fileProblem: null,
  counts: {...NO_COUNTS, added: 1},
  rows: [ROW],
  ignoredColumns: [],
  needsDateOrder: false,
};
const AMBIGUOUS_PREVIEW = {
  ...CLEAN_PREVIEW,
  counts: {...NO_COUNTS, problem: 1},
  needsDateOrder: true,
  rows: [
    {
      ...ROW,
      outcome: 'problem',
      problems: [
        {kind: 'ambiguousDateOrder', field: 'birthDate', value: '01/03/1952'},
      ],
    },
  ],
};

/** Each upload gets the next of `responses`. */
async function pickFile(responses, file = FILE) {
  const device = createTestDevice('admin');
  const {picker, files} = device.adapters;
  picker.pickCsv.mockResolvedValue({status: 'picked', files: [file]});
  for (const response of responses) {
    files.upload.mockResolvedValueOnce({
      status: 200,
      body: JSON.stringify(response),
    });
  }
  await renderRoute(device, 'PatientImport');
  await pressButton('Choose CSV file');
  return files;
}

it('imports only after the preview is confirmed', async () => {
  const files = await pickFile([CLEAN_PREVIEW, CLEAN_PREVIEW.counts]);
  await screen.findByText(/Line 2 · 1 March 1952/);
  expect(files.upload).toHaveBeenCalledTimes(1);

  await pressButton('Import 1 patient');

  await findHeading('Import complete');
  expect(files.upload.mock.calls[1][0].url).toMatch(/\/patient-imports$/);
});

it('removes its copy of the file on leaving', async () => {
  const files = await pickFile([CLEAN_PREVIEW]);

  await pressButton('Back');

  expect(files.remove).toHaveBeenCalledWith(FILE);
});

it('offers no import while a row has a problem', async () => {
  await pickFile([AMBIGUOUS_PREVIEW]);

  await screen.findByText(/“01\/03\/1952” can be read in two ways/);
  expect(screen.queryByRole('button', {name: /^Import \d/})).toBeNull();
});

it('imports with the chosen date order', async () => {
  const files = await pickFile([AMBIGUOUS_PREVIEW, CLEAN_PREVIEW, NO_COUNTS]);
  fireEvent.press(await screen.findByRole('radio', {name: /^Day first/}));
  await pressButton('Import 1 patient');

  expect(files.upload.mock.calls[2][0].fields).toEqual({dateOrder: 'dayFirst'});
});

it('names the cause and the fix of an unreadable encoding', async () => {
  const fileProblem = {kind: 'encoding', line: 7, columns: [], maxRowCount: 1};
  await pickFile([
    {...CLEAN_PREVIEW, counts: NO_COUNTS, rows: [], fileProblem},
  ]);

  expect(await screen.findByText(/Line 7.*“CSV UTF-8”/)).toBeOnTheScreen();
});

it('refuses an oversized file without uploading it', async () => {
  const files = await pickFile([], {...FILE, sizeBytes: MAX_IMPORT_BYTES + 1});

  expect(await screen.findByText(/larger than 10 MB/)).toBeOnTheScreen();
  expect(files.upload).not.toHaveBeenCalled();
});
