import {createFakeAdapters} from '../../test/fakeAdapters';
import {LETTER_FILE} from '../../test/patientData';
import {saveExport} from './saveExport';

const {files} = createFakeAdapters();

it('deletes the file only after it has been saved', async () => {
  const result = saveExport(files, LETTER_FILE);
  expect(files.remove).not.toHaveBeenCalled();

  await expect(result).resolves.toBe('saved');
  expect(files.remove).toHaveBeenCalledWith(LETTER_FILE);
});

it('deletes the file when saving fails', async () => {
  files.save.mockRejectedValueOnce(new Error('The disk is full'));

  await expect(saveExport(files, LETTER_FILE)).rejects.toThrow('is full');
  expect(files.remove).toHaveBeenCalledWith(LETTER_FILE);
});
