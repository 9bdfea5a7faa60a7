import {screen, waitForElementToBeRemoved} from '@testing-library/react-native';
import {fillField, findHeading, pressButton} from '../../../../test/forms';
import {
  buildProfile,
  ISSUED_CODE,
  JAN,
  SPOKEN_CODE,
} from '../../../../test/patientData';
import {createTestDevice, renderRoute} from '../../../../test/renderApp';

async function fillNewPatient({year = '1952', duplicates = []} = {}) {
  const device = createTestDevice('assistant');
  const {http} = device.backend;
  http.handle('post', '/patients/duplicates', () => ({results: duplicates}));
  http.handle('post', '/patients', ({body}) => ({
    ...JAN,
    issuedCode: body.shouldInvite ? ISSUED_CODE : null,
  }));
  await renderRoute(device, 'AddPatient');
  fillField('First name', 'Jan');
  fillField('Last name', 'van der Berg');
  fillField('Date of birth, Day', '2');
  fillField('Date of birth, Month', '6');
  fillField('Date of birth, Year', year);
  return http;
}

it('adds a patient and shows their code', async () => {
  const http = await fillNewPatient();
  await pressButton('Add patient');

  expect(await screen.findByLabelText(SPOKEN_CODE)).toBeOnTheScreen();
  expect(http.getRequests('post', '/patients')[0].body).toMatchObject({
    givenName: 'Jan',
    familyName: 'van der Berg',
    birthDate: '1952-06-02',
  });
});

it('issues no code for a young child', async () => {
  await fillNewPatient({year: String(new Date().getFullYear() - 5)});
  await pressButton('Add patient');

  await findHeading('Jan van der Berg has been added');
  expect(screen.queryByLabelText(SPOKEN_CODE)).toBeNull();
});

it('refuses a birth date in the future', async () => {
  const http = await fillNewPatient({year: '2099'});
  await pressButton('Add patient');

  expect(screen.getByText(/between 1900 and today/)).toBeOnTheScreen();
  expect(http.getRequests('post', '/patients')).toEqual([]);
});

it('refuses a phone number with letters', async () => {
  const http = await fillNewPatient();
  fillField('Phone number (optional)', 'ask his son');
  await pressButton('Add patient');

  expect(screen.getByText(/Enter a phone number/)).toBeOnTheScreen();
  expect(http.getRequests('post', '/patients')).toEqual([]);
});

it('shows a taken number as the error of its field, until it is edited', async () => {
  const http = await fillNewPatient();
  http.refuse('post', '/patients', 409, 'patient_number_taken');
  fillField('Patient number (optional)', '101');
  await pressButton('Add patient');
  await screen.findByText(/already has this patient number/);

  fillField('Patient number (optional)', '102');

  await waitForElementToBeRemoved(() =>
    screen.queryByText(/already has this patient number/),
  );
});

it('adds a likely duplicate only after a second confirmation', async () => {
  const http = await fillNewPatient({duplicates: [JAN]});
  await pressButton('Add patient');
  await findHeading('Already registered?');
  expect(http.getRequests('post', '/patients')).toEqual([]);

  await pressButton('Add as a new patient');

  await findHeading('Jan van der Berg has been added');
});

it('retries a failed request with the same id', async () => {
  const http = await fillNewPatient();
  http.refuse('post', '/patients', 503, 'service_unavailable');
  await pressButton('Add patient');
  await screen.findByText(/not available right now/);
  await pressButton('Add patient');

  const ids = http.getRequests('post', '/patients').map(({body}) => body.id);
  expect(ids).toEqual([expect.any(String), ids[0]]);
});

it('saves only the details that were edited', async () => {
  const device = createTestDevice('admin');
  const {http} = device.backend;
  http.handle('get', '/patients/{patientId}', () => buildProfile());
  http.handle('patch', '/patients/{patientId}', () => JAN);
  await renderRoute(device, 'EditPatient', {patientId: JAN.id});
  await screen.findByLabelText('First name');
  fillField('First name', 'Johannes');
  await pressButton('Save');

  expect(http.getRequests('patch', '/patients/{patientId}')[0].body).toEqual({
    givenName: 'Johannes',
  });
});
