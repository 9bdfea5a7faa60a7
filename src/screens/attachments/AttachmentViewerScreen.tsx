import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {isImageType} from '../../api/attachments';
import {
  EmptyState,
  hasDisplayableData,
  IconButton,
  QueryView,
  Screen,
  SkeletonBlock,
  SkeletonGroup,
} from '../../components';
import {useAttachmentFile} from '../../hooks/attachments';
import {useAdapters} from '../../hooks/useAdapters';
import {useFileExport} from '../../hooks/useFileExport';
import {radii, readableColumn, spacing} from '../../theme';
import type {LocalFile} from '../../types/adapters';
import type {ScreenProps} from '../../types/routes';
import {ZoomableImage} from './ZoomableImage';

function ExportButtons({file}: {file: LocalFile}): ReactElement {
  const {t} = useTranslation('attachments');
  const {saveFile, shareFile} = useFileExport(file, {
    saved: t('viewer.saved'),
    failed: t('viewer.exportFailed'),
  });
  return (
    <>
      <IconButton
        label={t('viewer.save')}
        icon="download-outline"
        color="onBrand"
        onPress={saveFile}
      />
      <IconButton
        label={t('viewer.share')}
        icon="share-variant-outline"
        color="onBrand"
        onPress={shareFile}
      />
    </>
  );
}

export function AttachmentViewerScreen({
  navigation,
  route,
}: ScreenProps<'AttachmentViewer'>): ReactElement {
  const {t} = useTranslation('attachments');
  const {PdfView} = useAdapters();
  const {attachmentId, fileName, mimeType} = route.params;
  const query = useAttachmentFile(attachmentId, fileName);
  const file = hasDisplayableData(query) ? query.data : undefined;
  const [pageCount, setPageCount] = useState<number>();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const markUnreadable = useCallback(() => setIsUnreadable(true), []);

  function renderFile({uri}: LocalFile): ReactElement {
    return isImageType(mimeType) ? (
      <ZoomableImage
        uri={uri}
        label={t('photo', {name: fileName})}
        onError={markUnreadable}
      />
    ) : (
      <PdfView
        uri={uri}
        accessibilityLabel={fileName}
        onLoad={setPageCount}
        onError={markUnreadable}
        style={styles.document}
      />
    );
  }

  return (
    <Screen
      title={fileName}
      isTitleIdentifier
      subtitle={
        pageCount ? t('viewer.pageCount', {count: pageCount}) : undefined
      }
      onBack={navigation.goBack}
      actions={file && <ExportButtons file={file} />}>
      {file && !isUnreadable ? (
        renderFile(file)
      ) : (
        <ScrollView contentContainerStyle={styles.fallback}>
          <QueryView
            query={query}
            errorTitle={t('viewer.loadFailed')}
            skeleton={
              <SkeletonGroup>
                <SkeletonBlock height={360} radius={radii.lg} />
              </SkeletonGroup>
            }>
            {() => (
              <EmptyState
                icon="file-alert-outline"
                tone="warning"
                title={t('viewer.unreadableTitle')}
                message={t('viewer.unreadableMessage')}
              />
            )}
          </QueryView>
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  document: {flex: 1},
  fallback: {...readableColumn, flexGrow: 1, padding: spacing.lg},
});
