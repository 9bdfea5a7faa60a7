import {useNavigation} from '@react-navigation/native';
import type {EntryContent} from '../../api/record';
import {PDF_MIME_TYPE} from '../../hooks/useLetterUpload';

export type LetterFile = Pick<
  EntryContent,
  'attachmentId' | 'attachmentFileName'
>;

export function useOpenLetter(): (file: LetterFile) => void {
  const navigation = useNavigation();
  return ({attachmentId, attachmentFileName: fileName}) => {
    if (attachmentId && fileName) {
      navigation.navigate('AttachmentViewer', {
        attachmentId,
        fileName,
        mimeType: PDF_MIME_TYPE,
      });
    }
  };
}
