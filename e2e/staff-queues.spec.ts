import {expect, test, VIEWPORTS} from './support';
import {findButton, openTab, pressFirstButton} from './support/locators';

test.use({hasHistory: true});

for (const deviceName of ['phone', 'tablet'] as const) {
  const options = {viewport: VIEWPORTS[deviceName]};

  test(`a GP decides every repeat request in one pass on a ${deviceName}`, async ({
    openApp,
  }) => {
    const page = await openApp('gp', options);
    await page.getByRole('tab', {name: 'Repeats, 3 new'}).click();

    await pressFirstButton(page, 'Omeprazole');
    await pressFirstButton(page, 'Approve, Omeprazole');
    await findButton(page, 'Next: Jan van der Berg').click();
    await findButton(page, 'Approve all 3').click();
    await findButton(page, 'Approve anyway').click();
    await findButton(page, 'Next: Noor Çelik').click();
    await pressFirstButton(page, 'Approve, Salbutamol');
    await findButton(page, 'Nothing else is waiting for you').click();

    await expect(page.getByText('Nothing to decide')).toBeVisible();
  });

  test(`an assistant reviews every triage session in one pass on a ${deviceName}`, async ({
    openApp,
    createApiClient,
  }) => {
    const api = await createApiClient('assistant');
    const {results} = await api.get('/triage/sessions', {status: 'unreviewed'});
    const page = await openApp('assistant', options);
    await openTab(page, 'More');
    await pressFirstButton(page, 'Triage review');

    await pressFirstButton(page, results[0].patientName);
    for (const {patientName} of results.slice(1)) {
      await findButton(page, 'Mark reviewed').click();
      await findButton(page, `Next: ${patientName}`).click();
    }
    await findButton(page, 'Mark reviewed').click();
    await findButton(page, 'Nothing else is waiting for you').click();

    await expect(page.getByText('Nothing to review')).toBeVisible();
  });
}

test('the Repeats tab opens on the list that its badge counts', async ({
  openApp,
}) => {
  const page = await openApp('assistant');

  await page.getByRole('tab', {name: 'Repeats, 1 new'}).click();

  await expect(
    page.getByRole('tab', {name: 'To prepare 1', selected: true}),
  ).toBeVisible();
});

test('a GP publishes a draft beside the list on a tablet', async ({
  openApp,
}) => {
  const page = await openApp('gp', {viewport: VIEWPORTS.tablet});
  await openTab(page, 'Repeats');
  await pressFirstButton(page, 'Anna de Vries');
  await findButton(page, 'Open record').click();
  await openTab(page, 'Lab results');

  await pressFirstButton(page, 'LDL cholesterol');
  await findButton(page, 'Publish').click();
  await findButton(page, 'Publish entry').click();

  await expect(
    page.getByRole('button', {name: /^LDL cholesterol.*Published/s}),
  ).toBeVisible();
  await expect(findButton(page, 'Retract')).toBeVisible();
});
