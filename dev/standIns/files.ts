import {clear, createStore, del, get, set} from 'idb-keyval';
import type {
  FilesAdapter,
  LocalFile,
  StoredFile,
} from '../../src/types/adapters';
import {getDeviceId} from './storage';
import {
  clearTemporaryFiles,
  createTemporaryFile,
  getTemporaryBlob,
  removeTemporaryFile,
} from './temporaryFiles';
import {sendRequest} from './transfer';

function saveToDownloads({uri, name}: LocalFile): void {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: name,
  }).click();
}

export function createFiles(): FilesAdapter {
  const store = createStore(`nabij-${getDeviceId()}`, 'files');

  async function readBlob(file: LocalFile | StoredFile): Promise<Blob> {
    if ('uri' in file) {
      return getTemporaryBlob(file.uri);
    }
    const bytes = await get<ArrayBuffer>(file.key, store);
    if (!bytes) {
      throw new Error(`No stored file has key=${file.key}`);
    }
    return new Blob([bytes], {type: file.mimeType});
  }

  return {
    async store({uri, ...metadata}) {
      const key = crypto.randomUUID();
      // A File only refers to the picked path, so its bytes are copied.
      await set(key, await getTemporaryBlob(uri).arrayBuffer(), store);
      return {...metadata, key};
    },
    getUri: async file =>
      createTemporaryFile(await readBlob(file), file.name).uri,
    async upload({file, fields, ...request}) {
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) =>
        body.append(name, value),
      );
      body.append('file', await readBlob(file), file.name);
      const {status, blob} = await sendRequest({
        ...request,
        method: 'POST',
        body,
      });
      return {status, body: await blob.text()};
    },
    async download({jsonBody, fileName, ...request}) {
      const body =
        jsonBody === undefined
          ? undefined
          : new Blob([JSON.stringify(jsonBody)], {type: 'application/json'});
      const {status, blob} = await sendRequest({...request, body});
      return status >= 200 && status < 300
        ? {isSuccess: true, status, file: createTemporaryFile(blob, fileName)}
        : {isSuccess: false, status, body: await blob.text()};
    },
    remove: async file =>
      'uri' in file ? removeTemporaryFile(file.uri) : del(file.key, store),
    clearTemporary: async () => clearTemporaryFiles(),
    async clear() {
      clearTemporaryFiles();
      await clear(store);
    },
    share: async file => saveToDownloads(file),
    async save(file) {
      saveToDownloads(file);
      return 'saved';
    },
  };
}
