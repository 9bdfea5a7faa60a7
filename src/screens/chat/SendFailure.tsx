import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ApiErrorCode} from '../../api/ApiError';
import {
  type Action,
  AppText,
  ConfirmDialog,
  Icon,
  InlineAction,
  useAnnouncement,
} from '../../components';
import {
  getNewThreadDraftTarget,
  getThreadDraftTarget,
  useDrafts,
} from '../../hooks/drafts';
import {useOutbox} from '../../hooks/outbox';
import type {ThreadView} from '../../hooks/threads';
import {getErrorMessage} from '../../i18n';
import type {OutboxEntry} from '../../services/outbox/entries';
import {spacing} from '../../theme';
import {useAttachmentLimits} from '../attachments/useAttachmentLimits';

/** Refusals of a file, which a retry cannot change. */
const FILE_ERROR_CODES: ApiErrorCode[] = [
  'payload_too_large',
  'image_too_large',
  'unsupported_media_type',
  'file_damaged',
];

export interface FailureHandlers {
  /** Called after an entry's content has moved to a draft: the new-thread one if the thread is now empty. */
  onEdit?: (entry: OutboxEntry) => void;
  onThreadReplaced: (threadId: string) => void;
}

interface SendFailureProps extends FailureHandlers {
  entry: OutboxEntry;
  errorCode: ApiErrorCode;
  view: ThreadView;
}

function useFailureReason(errorCode: ApiErrorCode): string {
  const {t} = useTranslation('attachments');
  const limits = useAttachmentLimits();
  if (errorCode === 'payload_too_large') {
    return t('problem.tooLarge', limits);
  }
  return errorCode === 'unsupported_media_type'
    ? t('problem.unsupportedType')
    : getErrorMessage(errorCode);
}

function useRecoveryActions({
  entry,
  errorCode,
  view: {thread, entries, seenUntil},
  onEdit,
  onThreadReplaced,
}: SendFailureProps): Action[] {
  const {t} = useTranslation(['chat', 'common']);
  const outbox = useOutbox();
  const drafts = useDrafts();
  const {clientId, threadId, patientId, isInternal} = entry;

  const edit: Action = {
    label: t('common:actions.edit'),
    onPress() {
      const {body, files, newThread} = entry;
      const {subject, recipientRole, triageSessionId} = newThread ?? {};
      const isOnlyMessage = newThread && entries.length === 1;
      drafts.merge(
        isOnlyMessage
          ? getNewThreadDraftTarget(patientId)
          : getThreadDraftTarget(threadId, patientId),
        {body, files, subject, recipientRole, triageSessionId},
      );
      outbox.release(clientId);
      onEdit?.(entry);
    },
  };

  function sendAsNewThread(): void {
    const {subject, recipientRole} = thread ?? {};
    onThreadReplaced(
      outbox.moveToNewThread(threadId, {patientId, subject, recipientRole}),
    );
  }

  if (errorCode === 'thread_closed') {
    return isInternal
      ? []
      : [{label: t('message.sendAsNew'), onPress: sendAsNewThread}];
  }
  if (errorCode === 'unseen_messages') {
    const sendAnyway = (): void => outbox.retry(clientId, {seenUntil});
    return [{label: t('message.sendAnyway'), onPress: sendAnyway}, edit];
  }
  if (FILE_ERROR_CODES.includes(errorCode)) {
    // The thread's draft is a reply, so a note must not move there.
    return isInternal ? [] : [edit];
  }
  return [{label: t('message.retry'), onPress: () => outbox.retry(clientId)}];
}

/** Says why a message was not sent, and offers what can help. */
export function SendFailure(props: SendFailureProps): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const outbox = useOutbox();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const reason = useFailureReason(props.errorCode);
  const actions = useRecoveryActions(props);
  useAnnouncement(t('status.failed'));
  return (
    <View style={styles.failure}>
      <View accessible role="alert" style={styles.texts}>
        <View style={styles.title}>
          <Icon name="alert-circle-outline" size={16} color="dangerText" />
          <AppText variant="captionStrong" color="dangerText">
            {t('status.failed')}
          </AppText>
        </View>
        <AppText variant="caption" color="secondaryText" align="right">
          {reason}
        </AppText>
      </View>
      <View style={styles.actions}>
        {actions.map(action => (
          <InlineAction key={action.label} {...action} />
        ))}
        <InlineAction
          label={t('common:actions.delete')}
          color="dangerText"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </View>
      <ConfirmDialog
        isVisible={isConfirmingDelete}
        title={t('message.deleteTitle')}
        message={t('message.deleteMessage')}
        confirmLabel={t('message.deleteConfirm')}
        cancelLabel={t('message.deleteCancel')}
        isDestructive
        onConfirm={() => outbox.discard(props.entry.clientId)}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  failure: {alignSelf: 'flex-end', maxWidth: '84%'},
  texts: {alignItems: 'flex-end'},
  title: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.lg,
    rowGap: spacing.sm,
    marginTop: -spacing.xs,
  },
});
