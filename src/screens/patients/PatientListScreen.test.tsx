import {screen} from '@testing-library/react-native';
import {fillField, findHeading, pressButton} from '../../../test/forms';
import {JAN, WEI} from '../../../test/patientData';
import {createTestDevice, renderRoute} from '../../../test/renderApp';
import {navigationRef} from '../../navigation/navigationRef';

async function renderList() {
  const device = createTestDevice('assistant');
  const {http} = device.backend;
  http.handle('get', '/patients', ({query}) => ({
    results: query.search ? [] : [JAN, {...WEI, isActive: false}],
    next: null,
  }));
  await renderRoute(device, 'Patients');
  return http;
}

it('opens the patient that is pressed', async () => {
  await renderList();
  await pressButton(/^Jan van der Berg, 2 June 1952.*00102/);

  expect(navigationRef.getCurrentRoute()).toMatchObject({
    name: 'PatientDetail',
    params: {patientId: JAN.id},
  });
});

it('marks a deactivated patient', async () => {
  await renderList();

  expect(
    await screen.findByRole('button', {name: /^Wei Zhang.*Deactivated/}),
  ).toBeOnTheScreen();
});

it('searches once for a name that is typed quickly', async () => {
  const http = await renderList();
  ['k', 'ko', 'kok '].forEach(text => fillField('Search patients', text));

  await findHeading('No patient found');
  expect(
    http.getRequests('get', '/patients').map(({query}) => query.search),
  ).toEqual(['', 'kok']);
});

it('offers the import to admins only', async () => {
  await renderList();

  expect(screen.queryByRole('button', {name: 'Import patients'})).toBeNull();
});
