import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Thread} from '../../api/threads';
import {Button} from '../../components';
import {
  getNewThreadDraftTarget,
  getThreadDraftTarget,
  useDrafts,
  useHasDraft,
} from '../../hooks/drafts';

/** Replaces the composer of a closed thread. What was typed there moves to the new message. */
export function ClosedFooter({thread}: {thread: Thread}): ReactElement {
  const {t} = useTranslation('chat');
  const navigation = useNavigation();
  const drafts = useDrafts();
  const {id, patientId, subject, recipientRole} = thread;
  const target = getThreadDraftTarget(id, patientId);
  const hasDraft = useHasDraft(target);

  function openNewThread(): void {
    if (hasDraft) {
      drafts.merge(getNewThreadDraftTarget(patientId), {
        ...drafts.take(target),
        subject,
        recipientRole,
      });
    }
    navigation.navigate('NewThread');
  }

  return (
    <Button
      label={t(hasDraft ? 'thread.continueDraft' : 'list.newMessage')}
      icon="pencil-outline"
      onPress={openNewThread}
    />
  );
}
