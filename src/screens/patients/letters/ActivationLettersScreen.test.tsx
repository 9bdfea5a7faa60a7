import {fireEvent, screen} from '@testing-library/react-native';
import {findHeading, pressButton} from '../../../../test/forms';
import {JAN, LETTER_FILE, WEI} from '../../../../test/patientData';
import {createTestDevice, renderRoute} from '../../../../test/renderApp';

async function renderLetters(totalCount = 2) {
  const device = createTestDevice('assistant');
  device.backend.http.handle('get', '/activation-letters/recipients', () => ({
    results: [JAN, WEI],
    totalCount,
  }));
  await renderRoute(device, 'ActivationLetters');
  return device.adapters.files;
}

async function toggleCheckbox(name) {
  fireEvent.press(await screen.findByRole('checkbox', {name}));
}

async function createLetters() {
  const files = await renderLetters();
  files.download.mockResolvedValue({isSuccess: true, file: LETTER_FILE});
  await toggleCheckbox('Select everyone (2)');
  await pressButton('Create 2 letters');
  await findHeading('2 letters are ready');
  return files;
}

it('prints letters for everyone except the patient who is unticked', async () => {
  const files = await renderLetters();
  files.download.mockResolvedValue({isSuccess: true, file: LETTER_FILE});
  await toggleCheckbox('Select everyone (2)');
  await toggleCheckbox(/^Jan/);
  await pressButton('Create 1 letter');
  await findHeading('1 letter is ready');
  await pressButton('Print or share');

  expect(files.download.mock.calls[0][0].jsonBody).toEqual({
    patientIds: [WEI.id],
  });
  expect(files.share).toHaveBeenCalledWith(LETTER_FILE);
});

it('asks before leaving letters that were not printed or saved', async () => {
  await createLetters();

  await pressButton('Back');

  expect(await findHeading('Leave without printing?')).toBeOnTheScreen();
});

it('still asks before leaving after saving was cancelled', async () => {
  const files = await createLetters();
  files.save.mockResolvedValue('cancelled');
  await pressButton('Save PDF');

  await pressButton('Back');

  expect(await findHeading('Leave without printing?')).toBeOnTheScreen();
});

it('keeps the selection when the download fails', async () => {
  const files = await renderLetters(900);
  files.download.mockRejectedValue(new Error('connection reset'));
  await toggleCheckbox('Select the first 2 of 900');
  await pressButton('Create 2 letters');

  expect(await screen.findByText(/cannot reach/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', {name: /^Jan/})).toBeChecked();
});
