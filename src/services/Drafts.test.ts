import {createMemoryStorage} from '../../test/fakeAdapters';
import {buildStoredFile} from '../../test/outboxHarness';
import {Drafts, getNewThreadDraftTarget} from './Drafts';
import {EncryptedStorage} from './EncryptedStorage';

const TARGET = getNewThreadDraftTarget('patient-anna');
const PHOTO = buildStoredFile('a');
const files = {remove: jest.fn()};

let storage;

async function launchDrafts() {
  const drafts = new Drafts({storage, files});
  await drafts.list.synchronize();
  return drafts;
}

const flushWrites = () => new Promise(resolve => setTimeout(resolve));

beforeEach(() => {
  storage = new EncryptedStorage(
    createMemoryStorage(),
    createMemoryStorage(),
  ).openScope({userId: 'user-patient', kind: 'unsent'});
});

it('restores text and files after a restart', async () => {
  (await launchDrafts()).update(TARGET, {body: 'Hello', files: [PHOTO]});
  await flushWrites();

  expect((await launchDrafts()).get(TARGET)).toMatchObject({
    body: 'Hello',
    files: [PHOTO],
  });
});

it("keeps one patient's draft from another", async () => {
  const drafts = await launchDrafts();

  drafts.update(TARGET, {body: 'Hello'});

  expect(drafts.get(getNewThreadDraftTarget('patient-noor')).body).toBe('');
});

it('keeps the stored drafts when it changes before it has read them', async () => {
  (await launchDrafts()).update(TARGET, {body: 'Hello'});
  await flushWrites();

  new Drafts({storage, files}).update({...TARGET, key: 'other'}, {body: 'Hi'});
  await flushWrites();

  expect((await launchDrafts()).list.getState()).toHaveLength(2);
});

it('writes a burst of keystrokes once', async () => {
  const drafts = await launchDrafts();
  const setItem = jest.spyOn(storage, 'setItem');

  ['H', 'He', 'Hey'].forEach(body => drafts.update(TARGET, {body}));
  await flushWrites();

  expect(setItem).toHaveBeenCalledTimes(1);
});

it('deletes a removed file, but not the files of a draft that is taken', async () => {
  const drafts = await launchDrafts();
  const keptFile = buildStoredFile('b');
  drafts.update(TARGET, {files: [PHOTO, keptFile]});

  drafts.update(TARGET, {files: [keptFile]});
  const taken = drafts.take(TARGET);
  await flushWrites();

  expect(taken.files).toEqual([keptFile]);
  expect(files.remove.mock.calls).toEqual([[PHOTO]]);
});
