import {
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerOptionsBase,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {LocalFile, PickResult} from '../../types/adapters';
import {
  convertUriToPath,
  importFile,
  removeParentDirectory,
} from '../files/fileSystem';
import {resolveCancellationToNull} from './cancellation';
import {convertHeicToJpeg, HEIC_MIME_TYPES} from './heic';

const DEFAULT_FILE_NAME = 'document';

async function importDocument({
  uri,
  name,
  type,
}: DocumentPickerResponse): Promise<LocalFile> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: DEFAULT_FILE_NAME}],
    destination: 'cachesDirectory',
  });
  // keepLocalCopy also resolves when the copy fails.
  if (copy.status === 'error') {
    throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
  }
  const file = await importFile(copy.localUri, name ?? DEFAULT_FILE_NAME, type);
  await removeParentDirectory(convertUriToPath(copy.localUri));
  return convertHeicToJpeg(file);
}

async function pickFiles(
  options: DocumentPickerOptionsBase,
): Promise<PickResult> {
  const documents = await resolveCancellationToNull(pick(options));
  return documents
    ? {
        status: 'picked',
        files: await Promise.all(documents.map(importDocument)),
      }
    : {status: 'cancelled'};
}

export function pickDocuments(): Promise<PickResult> {
  const imageTypes =
    Platform.OS === 'ios'
      ? ['public.jpeg', 'public.png', 'public.heic', 'public.heif']
      : ['image/jpeg', 'image/png', ...HEIC_MIME_TYPES];
  return pickFiles({
    type: [...imageTypes, types.pdf],
    allowMultiSelection: true,
  });
}

export function pickPdf(): Promise<PickResult> {
  return pickFiles({type: types.pdf});
}

export function pickCsv(): Promise<PickResult> {
  // Storage providers also label CSV files as plain text or as Excel files.
  return pickFiles({type: [types.csv, types.plainText, types.xls]});
}
