import {readFile} from 'node:fs/promises';
import {expect, test} from './support';
import {findButton} from './support/locators';

test.beforeEach(async ({createApiClient, practice: {patientIds}}) => {
  const gp = await createApiClient('gp');
  await gp.get(`/patients/${patientIds.patient}/summary`);
  await gp.get(`/patients/${patientIds.senior}/summary`);
});

test('a patient reads who viewed the record', async ({openApp}) => {
  const page = await openApp('patient');

  await page.getByRole('tab', {name: 'Settings'}).click();
  await findButton(page, 'Who viewed my record').click();

  await expect(
    page.getByRole('group', {
      name: /^Dr M. Visser, GP, .*Viewed: medical record$/,
    }),
  ).toBeVisible();
});

test('the admin filters the log by patient and exports it', async ({
  openApp,
}) => {
  const page = await openApp('admin');
  await page.getByRole('tab', {name: 'More'}).click();
  await page.getByRole('button', {name: /^Access log/}).click();
  await findButton(page, 'Filter').click();
  await page.getByRole('radio', {name: 'Dr M. Visser'}).click();
  await findButton(page, 'Patient, All').click();
  await page.getByRole('button', {name: /^Jan van der Berg/}).click();
  await findButton(page, 'Show entries').click();
  await expect(findButton(page, 'Filter (2)')).toBeVisible();

  const download = page.waitForEvent('download');
  await findButton(page, 'Export CSV').click();

  const lines = (await readFile(await (await download).path(), 'utf8'))
    .trim()
    .split('\r\n');
  expect(lines).toHaveLength(2);
  expect(lines[1]).toContain('Dr M. Visser,gp,opened,record,Jan van der Berg');
});
