import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StaffThread} from '../../../api/inbox';
import {Notice} from '../../../components';
import {
  getNewThreadDraftTarget,
  getThreadDraftTarget,
  useDraft,
  useDrafts,
} from '../../../hooks/drafts';
import {hasDraftContent} from '../../../services/Drafts';
import {spacing} from '../../../theme';

/** Replaces the reply box. A reply that was being typed moves to the new message. */
export function ClosedFooter({thread}: {thread: StaffThread}): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  const drafts = useDrafts();
  const {id, patientId} = thread;
  const replyTarget = getThreadDraftTarget(id, patientId);
  const hasDraft = hasDraftContent(useDraft(replyTarget));

  function startThread(): void {
    if (hasDraft) {
      const {body, files} = drafts.take(replyTarget);
      drafts.merge(getNewThreadDraftTarget(patientId), {
        body,
        files,
        subject: thread.subject,
      });
    }
    navigation.navigate('StaffNewThread', {patientId});
  }

  return (
    <View style={styles.footer}>
      <Notice
        tone="neutral"
        icon="lock-outline"
        message={t(hasDraft ? 'thread.closedWithDraft' : 'thread.closed')}
        action={{label: t('newThread.title'), onPress: startThread}}
      />
    </View>
  );
}

const styles = StyleSheet.create({footer: {padding: spacing.md}});
