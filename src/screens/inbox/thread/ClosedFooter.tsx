import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StaffThread} from '../../../api/inbox';
import {Notice} from '../../../components';
import {getThreadDraftTarget, useDraft, useDrafts} from '../../../hooks/drafts';
import {spacing} from '../../../theme';
import {getNewThreadDraftTarget} from '../staffThread';

/** Replaces the reply box. A reply that was being typed moves to the new message. */
export function ClosedFooter({thread}: {thread: StaffThread}): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  const drafts = useDrafts();
  const {id, patientId} = thread;
  const replyTarget = getThreadDraftTarget(id, patientId);
  const {body, files} = useDraft(replyTarget);
  const hasDraft = body !== '' || files.length > 0;

  function startThread(): void {
    if (hasDraft) {
      const target = getNewThreadDraftTarget(patientId);
      drafts.take(replyTarget);
      drafts.appendText(target, body);
      drafts.update(target, {files: [...drafts.get(target).files, ...files]});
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
