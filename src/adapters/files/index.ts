import BlobUtil from 'react-native-blob-util';
import type {FilesAdapter, LocalFile, StoredFile} from '../../types/adapters';
import {saveFile, shareFile} from './export';
import {
  allocatePath,
  convertPathToUri,
  getExistingPath,
  getPath,
  removeParentDirectory,
  removePath,
  STORED_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from './fileSystem';
import {downloadFile, uploadFile} from './transfer';

const {fs} = BlobUtil;

/** On Android the image picker and interrupted uploads leave copies in the cache directory. */
const LIBRARY_COPY_PATTERN = /^(rn_image_picker_lib_temp_|rnfb-form-tmp)/;

async function storeFile(file: LocalFile): Promise<StoredFile> {
  const {name, mimeType, sizeBytes} = file;
  const sourcePath = await getExistingPath(file);
  const path = await allocatePath(STORED_DIRECTORY, name);
  await fs.cp(sourcePath, path);
  // The key is relative because iOS moves the app's container on each update.
  return {
    key: path.slice(STORED_DIRECTORY.length + 1),
    name,
    mimeType,
    sizeBytes,
  };
}

async function clearTemporaryFiles(): Promise<void> {
  await removePath(TEMPORARY_DIRECTORY);
  const names = await fs.ls(fs.dirs.CacheDir);
  await Promise.all(
    names
      .filter(name => LIBRARY_COPY_PATTERN.test(name))
      .map(name => removePath(`${fs.dirs.CacheDir}/${name}`)),
  );
}

/** AppDelegate.swift and AndroidManifest.xml exclude these files from backups. */
export const files: FilesAdapter = {
  store: storeFile,
  getUri: async file => convertPathToUri(await getExistingPath(file)),
  upload: uploadFile,
  download: downloadFile,
  remove: file => removeParentDirectory(getPath(file)),
  clearTemporary: clearTemporaryFiles,
  async clear() {
    await Promise.all([removePath(STORED_DIRECTORY), clearTemporaryFiles()]);
  },
  share: shareFile,
  save: saveFile,
};
