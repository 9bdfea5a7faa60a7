import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import type {Attachment} from '../../api/attachments';
import {Icon, Touchable} from '../../components';
import {useStoredFileUri, useThumbnail} from '../../hooks/attachments';
import {type Palette, radii, useThemedStyles} from '../../theme';
import type {StoredFile} from '../../types/adapters';

interface ImageFillProps {
  uri?: string;
  status: UseQueryResult['status'];
}

function ImageFill({uri, status}: ImageFillProps): ReactElement {
  return uri ? (
    <Image aria-hidden source={{uri}} style={StyleSheet.absoluteFill} />
  ) : (
    <Icon
      name={status === 'error' ? 'image-off-outline' : 'image-outline'}
      size={32}
    />
  );
}

interface AttachmentThumbnailProps {
  attachment: Attachment;
  onPress: () => void;
}

/** Like StoredThumbnail, it fills its parent, so that a row's height is known before it loads. */
export function AttachmentThumbnail({
  attachment,
  onPress,
}: AttachmentThumbnailProps): ReactElement {
  const {t} = useTranslation('attachments');
  const styles = useThemedStyles(buildStyles);
  const {data, status} = useThumbnail(attachment.id);
  return (
    <Touchable
      label={t('photo', {name: attachment.fileName})}
      onPress={onPress}
      style={styles.frame}>
      <ImageFill uri={data?.uri} status={status} />
    </Touchable>
  );
}

export function StoredThumbnail({file}: {file: StoredFile}): ReactElement {
  const {t} = useTranslation('attachments');
  const styles = useThemedStyles(buildStyles);
  const {data, status} = useStoredFileUri(file);
  return (
    <View
      accessible
      role="img"
      aria-label={t('photo', {name: file.name})}
      style={styles.frame}>
      <ImageFill uri={data} status={status} />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: radii.md,
      backgroundColor: palette.tint,
    },
  });
