import {saveDocuments} from '@react-native-documents/picker';
import {Platform, Share} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {LocalFile} from '../../types/adapters';
import {resolveCancellationToNull} from '../picker/cancellation';
import {getPath} from './fileSystem';

export async function shareFile(file: LocalFile): Promise<void> {
  if (Platform.OS === 'ios') {
    await Share.share({url: file.uri});
  } else {
    // Share sends only text on Android. The viewer that opens the file can print and share it.
    await BlobUtil.android.actionViewIntent(getPath(file), file.mimeType);
  }
}

export async function saveFile({
  uri,
  name,
  mimeType,
}: LocalFile): Promise<'saved' | 'cancelled'> {
  const results = await resolveCancellationToNull(
    saveDocuments({sourceUris: [uri], fileName: name, mimeType, copy: true}),
  );
  if (!results) {
    return 'cancelled';
  }
  if (results[0].error) {
    throw new Error(`saveDocuments failed: ${results[0].error}`);
  }
  return 'saved';
}
