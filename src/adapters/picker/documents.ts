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
  return file;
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
  // `types.images` would include HEIC, which this picker does not convert.
  const imageTypes =
    Platform.OS === 'ios'
      ? ['public.jpeg', 'public.png']
      : ['image/jpeg', 'image/png'];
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
