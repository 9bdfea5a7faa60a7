import {useNavigation} from '@react-navigation/native';
import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {StaffThread} from '../../../api/inbox';
import {
  AppText,
  Button,
  Divider,
  joinLabels,
  ListSkeleton,
  QueryView,
  SectionCard,
  Touchable,
} from '../../../components';
import {usePatientThreads} from '../../../hooks/patients';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {spacing} from '../../../theme';
import {formatPreview} from '../../chat/threadTexts';
import {toStaffThread} from '../../inbox/staffThread';
import {ThreadTags} from '../../inbox/ThreadTags';
import {useThreadTags} from '../../inbox/useThreadTags';

function ThreadRow({thread}: {thread: StaffThread}): ReactElement {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const time = useDateFormatter().formatListTimestamp(thread.lastMessageAt);
  const tags = useThreadTags(thread);
  const title = thread.subject || t('conversation');
  const preview = `${time} · ${formatPreview(thread.preview, thread.previewAttachmentCount, t)}`;
  return (
    <Touchable
      label={joinLabels(title, preview, ...tags.map(tag => tag.label))}
      onPress={() => navigation.navigate('StaffThread', {threadId: thread.id})}
      style={styles.row}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="small" color="secondaryText" numberOfLines={2}>
        {preview}
      </AppText>
      <ThreadTags tags={tags} />
    </Touchable>
  );
}

export function PatientThreadsSection({
  patientId,
}: {
  patientId: string;
}): ReactElement {
  const {t} = useTranslation('patients');
  const {query, items, loadMore} = usePatientThreads(patientId);
  const threads = items
    .flatMap(thread => toStaffThread(thread) ?? [])
    .sort((a, b) => Date.parse(b.lastMessageAt) - Date.parse(a.lastMessageAt));
  return (
    <SectionCard title={t('page.sections.threads')} icon="message-text-outline">
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {() =>
          threads.length === 0 ? (
            <AppText color="secondaryText">{t('page.noThreads')}</AppText>
          ) : (
            threads.map((thread, index) => (
              <Fragment key={thread.id}>
                {index > 0 && <Divider />}
                <ThreadRow thread={thread} />
              </Fragment>
            ))
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="text"
          label={t('page.olderThreads')}
          isLoading={query.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  row: {gap: spacing.xs, paddingVertical: spacing.xs},
});
