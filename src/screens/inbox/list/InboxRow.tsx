import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StaffThread} from '../../../api/inbox';
import {AppText, Card, joinLabels} from '../../../components';
import {getThreadDraftTarget, useHasDraft} from '../../../hooks/drafts';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useNow} from '../../../hooks/useNow';
import {spacing, useLayout} from '../../../theme';
import {arePropsDeepEqual} from '../../../utils/arePropsDeepEqual';
import {formatNameWithAge} from '../../queue/formatNameWithAge';
import {getPatientName} from '../staffThread';
import {ThreadTags} from '../ThreadTags';
import {type ThreadTag, useThreadTags} from '../useThreadTags';

const LONG_WAIT_MS = 24 * 60 * 60_000;

interface InboxRowProps {
  thread: StaffThread;
  isSelected: boolean;
  onOpen: (thread: StaffThread) => void;
}

function usePreview(thread: StaffThread): string {
  const {t} = useTranslation('inbox');
  const text =
    thread.preview ||
    t('row.attachments', {count: thread.previewAttachmentCount});
  const isFromPatient =
    thread.previewSenderRole === 'patient' && !thread.previewIsFromProxy;
  return isFromPatient
    ? text
    : t('row.from', {name: thread.previewSenderName, text});
}

function InboxCard({thread, isSelected, onOpen}: InboxRowProps): ReactElement {
  const {t} = useTranslation('inbox');
  const {formatWaitingTime, formatListTimestamp, getAge} = useDateFormatter();
  const {isLargeText} = useLayout();
  const now = useNow();
  const statusTags = useThreadTags(thread);
  const hasDraft = useHasDraft(
    getThreadDraftTarget(thread.id, thread.patientId),
  );
  const tags: ThreadTag[] = hasDraft
    ? [...statusTags, {label: t('tags.draft'), tone: 'warning'}]
    : statusTags;
  const preview = usePreview(thread);
  const {waitingSince, patientBirthDate} = thread.staff;
  const name = getPatientName(thread);
  const age = getAge(patientBirthDate);
  const time = waitingSince
    ? t('row.waiting', {duration: formatWaitingTime(waitingSince)})
    : formatListTimestamp(thread.lastMessageAt);
  const isLongWait =
    waitingSince !== null &&
    now.getTime() - Date.parse(waitingSince) >= LONG_WAIT_MS;
  const lineCount = isLargeText ? 2 : 1;

  return (
    <Card
      label={joinLabels(
        name,
        t('row.age', {count: age}),
        time,
        thread.subject,
        preview,
        ...tags.map(tag => tag.label),
      )}
      isSelected={isSelected}
      onPress={() => onOpen(thread)}
      style={styles.card}>
      <View style={!isLargeText && styles.titleRow}>
        <AppText variant="bodyStrong" style={styles.name}>
          {formatNameWithAge(name, age)}
        </AppText>
        <AppText
          variant={isLongWait ? 'captionStrong' : 'caption'}
          color={isLongWait ? 'dangerText' : 'secondaryText'}>
          {time}
        </AppText>
      </View>
      {thread.subject ? (
        <AppText variant="small" numberOfLines={lineCount}>
          {thread.subject}
        </AppText>
      ) : null}
      <AppText
        variant="small"
        color="secondaryText"
        numberOfLines={lineCount}
        style={styles.preview}>
        {preview}
      </AppText>
      <ThreadTags tags={tags} />
    </Card>
  );
}

export const InboxRow = memo(InboxCard, arePropsDeepEqual);

const styles = StyleSheet.create({
  card: {gap: 0, paddingVertical: spacing.md},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  name: {flexShrink: 1},
  preview: {marginBottom: 6},
});
