import fc from 'fast-check';
import {fileContents} from '../../../test/fakeBlobUtil';
import {files} from '.';
import {convertUriToPath} from './fileSystem';

jest.mock(
  'react-native-blob-util',
  () => require('../../../test/fakeBlobUtil').fakeBlobUtil,
);
jest.mock(
  '@react-native-documents/picker',
  () => require('../../../test/fakeDocumentPicker').fakeDocumentPicker,
);

const PICKED_FILE = {
  uri: 'file:///cache/temporary/1/a.pdf',
  name: 'a.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 5,
};

beforeEach(() => {
  fileContents.clear();
  fileContents.set('/cache/temporary/1/a.pdf', 'bytes');
});

it('keeps a stored file when temporary files are cleared', async () => {
  const storedFile = await files.store(PICKED_FILE);
  await files.clearTemporary();

  expect([...fileContents.keys()]).toEqual([
    `/documents/stored/${storedFile.key}`,
  ]);
});

it('stores a file of any name inside its own directory', async () => {
  const names = fc.oneof(
    fc.string({unit: 'binary', maxLength: 300, size: 'max'}),
    fc.constantFrom('..', '../a', '50% #1?.pdf', ''),
  );
  await fc.assert(
    fc.asyncProperty(names, async name => {
      const path = convertUriToPath(
        await files.getUri(await files.store({...PICKED_FILE, name})),
      );

      expect(path).toMatch(/^\/documents\/stored\/[\w-]+\/[^./][^/]{0,59}$/u);
      expect(fileContents.get(path)).toBe('bytes');
    }),
  );
});

it('rejects a picked file that the system has removed from the cache', async () => {
  fileContents.clear();

  await expect(files.store(PICKED_FILE)).rejects.toThrow('no longer exists');
});

it('removes one of two stored files with the same name', async () => {
  const removedFile = await files.store(PICKED_FILE);
  const keptFile = await files.store(PICKED_FILE);
  await files.remove(removedFile);

  await expect(files.getUri(removedFile)).rejects.toThrow('no longer exists');
  await expect(files.getUri(keptFile)).resolves.toContain(keptFile.key);
});

it("clears every file, including the libraries' copies", async () => {
  await files.store(PICKED_FILE);
  fileContents.set('/cache/rn_image_picker_lib_temp_1.jpg', 'bytes');
  fileContents.set('/cache/unrelated', 'bytes');
  await files.clear();

  expect([...fileContents.keys()]).toEqual(['/cache/unrelated']);
});
