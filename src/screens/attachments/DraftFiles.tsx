import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import {isImageType} from '../../api/attachments';
import {Icon, Touchable} from '../../components';
import {useDraft, useDrafts} from '../../hooks/drafts';
import type {DraftTarget} from '../../services/Drafts';
import {
  type Palette,
  radii,
  sizes,
  spacing,
  useThemedStyles,
} from '../../theme';
import {DocumentRow} from './DocumentRow';
import {StoredThumbnail} from './Thumbnail';

/** Previews of a draft's files, each with a button that removes it. */
export function DraftFiles({
  target,
}: {
  target: DraftTarget;
}): ReactElement | null {
  const {t} = useTranslation('attachments');
  const styles = useThemedStyles(buildStyles);
  const drafts = useDrafts();
  const {files} = useDraft(target);
  if (files.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}>
      {files.map(file => (
        <View key={file.key} style={styles.item}>
          {isImageType(file.mimeType) ? (
            <View style={styles.photo}>
              <StoredThumbnail file={file} />
            </View>
          ) : (
            <View style={styles.document}>
              <DocumentRow name={file.name} sizeBytes={file.sizeBytes} />
            </View>
          )}
          <Touchable
            label={t('remove', {name: file.name})}
            onPress={() =>
              drafts.update(target, {
                files: files.filter(item => item !== file),
              })
            }
            style={styles.removeButton}>
            <View style={styles.removeIcon}>
              <Icon name="close" size={16} color="card" />
            </View>
          </Touchable>
        </View>
      ))}
    </ScrollView>
  );
}

const PREVIEW_SIZE = 72;

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    strip: {flexGrow: 0},
    content: {alignItems: 'flex-start', gap: spacing.xs},
    item: {paddingTop: spacing.sm, paddingRight: spacing.sm},
    photo: {width: PREVIEW_SIZE, height: PREVIEW_SIZE},
    document: {
      width: 200,
      minHeight: PREVIEW_SIZE,
      justifyContent: 'center',
      paddingRight: spacing.sm,
      borderRadius: radii.md,
      backgroundColor: palette.tint,
    },
    removeButton: {
      position: 'absolute',
      top: 0,
      right: 0,
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'flex-end',
    },
    removeIcon: {
      padding: 3,
      borderWidth: 2,
      borderColor: palette.card,
      borderRadius: radii.pill,
      backgroundColor: palette.text,
    },
  });
