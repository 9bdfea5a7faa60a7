import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {type Attachment, isImageType} from '../../api/attachments';
import {spacing} from '../../theme';
import type {StoredFile} from '../../types/adapters';
import {DocumentRow} from './DocumentRow';
import {AttachmentThumbnail, StoredThumbnail} from './Thumbnail';

/** A sent attachment, or a file that is still on the device. */
export type MessageFile = Attachment | StoredFile;

function MessageFileView({file}: {file: MessageFile}): ReactElement {
  const navigation = useNavigation();
  const isImage = isImageType(file.mimeType);
  if ('key' in file) {
    return isImage ? (
      <StoredThumbnail file={file} />
    ) : (
      <DocumentRow name={file.name} sizeBytes={file.sizeBytes} />
    );
  }
  const {id, fileName, mimeType, sizeBytes} = file;
  const openViewer = (): void =>
    navigation.navigate('AttachmentViewer', {
      attachmentId: id,
      fileName,
      mimeType,
    });
  return isImage ? (
    <AttachmentThumbnail attachment={file} onPress={openViewer} />
  ) : (
    <DocumentRow name={fileName} sizeBytes={sizeBytes} onPress={openViewer} />
  );
}

/** Photos two to a row, and documents one to a row. */
export function AttachmentGroup({
  files,
}: {
  files: MessageFile[];
}): ReactElement | null {
  if (files.length === 0) {
    return null;
  }
  const photoHeight =
    files.length === 1 ? styles.largePhoto : styles.smallPhoto;
  return (
    <View style={styles.group}>
      {files.map(file => (
        <View
          key={'key' in file ? file.key : file.id}
          style={
            isImageType(file.mimeType)
              ? [styles.photo, photoHeight]
              : styles.document
          }>
          <MessageFileView file={file} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
  photo: {flexGrow: 1, flexBasis: '40%'},
  largePhoto: {height: 180},
  smallPhoto: {height: 124},
  document: {width: '100%'},
});
