import BlobUtil from 'react-native-blob-util';
import {v4 as createUuid} from 'uuid';
import type {LocalFile, StoredFile} from '../../types/adapters';

const {fs} = BlobUtil;

/** The system may empty the cache directory. It never empties the document directory. */
export const TEMPORARY_DIRECTORY = `${fs.dirs.CacheDir}/temporary`;
export const STORED_DIRECTORY = `${fs.dirs.DocumentDir}/stored`;

const FILE_SCHEME = 'file://';
const UNKNOWN_MIME_TYPE = 'application/octet-stream';
/** At 4 bytes a character this stays below the file systems' limit of 255 bytes. */
const MAX_FILE_NAME_LENGTH = 60;

export function convertPathToUri(path: string): string {
  return FILE_SCHEME + encodeURI(path);
}

export function convertUriToPath(uri: string): string {
  return decodeURIComponent(uri.slice(FILE_SCHEME.length));
}

export function getPath(file: LocalFile | StoredFile): string {
  return 'uri' in file
    ? convertUriToPath(file.uri)
    : `${STORED_DIRECTORY}/${file.key}`;
}

export async function getExistingPath(
  file: LocalFile | StoredFile,
): Promise<string> {
  const path = getPath(file);
  if (!(await fs.exists(path))) {
    throw new Error('The file no longer exists');
  }
  return path;
}

/** Makes `name` safe as a path segment and in a URI. Truncation keeps the end, for the extension. */
function sanitizeFileName(name: string): string {
  const characters = [...name.replace(/[^\p{L}\p{N} ()._-]/gu, '_')];
  return (
    characters.slice(-MAX_FILE_NAME_LENGTH).join('').replace(/^\.+/, '') ||
    'file'
  );
}

/** Returns a path in a new subdirectory of `rootDirectory`, so that equal names never collide. */
export async function allocatePath(
  rootDirectory: string,
  name: string,
): Promise<string> {
  const directory = `${rootDirectory}/${createUuid()}`;
  await fs.mkdir(directory);
  return `${directory}/${sanitizeFileName(name)}`;
}

export async function removePath(path: string): Promise<void> {
  if (await fs.exists(path)) {
    await fs.unlink(path);
  }
}

/** Removes a file together with the subdirectory that was created for it. */
export function removeParentDirectory(path: string): Promise<void> {
  return removePath(path.slice(0, path.lastIndexOf('/')));
}

export async function describeFile(
  path: string,
  name: string,
  mimeType?: string | null,
): Promise<LocalFile> {
  const {size} = await fs.stat(path);
  return {
    uri: convertPathToUri(path),
    name,
    mimeType: mimeType || UNKNOWN_MIME_TYPE,
    sizeBytes: Number(size),
  };
}

/** Moves a picker's file into TEMPORARY_DIRECTORY, where sign-out can remove it. */
export async function importFile(
  sourceUri: string,
  name: string,
  mimeType?: string | null,
): Promise<LocalFile> {
  const path = await allocatePath(TEMPORARY_DIRECTORY, name);
  await fs.mv(convertUriToPath(sourceUri), path);
  return describeFile(path, name, mimeType);
}
