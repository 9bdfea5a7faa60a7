import {type ReactElement, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TextInput} from 'react-native';
import {MAX_SUBJECT_LENGTH} from '../../api/threads';
import {
  Button,
  ConfirmDialog,
  IconButton,
  Notice,
  RadioGroup,
  ScrollScreen,
  TextField,
} from '../../components';
import {getNewThreadDraftTarget, useDraft, useDrafts} from '../../hooks/drafts';
import {useOutbox} from '../../hooks/outbox';
import {useIsOnline} from '../../hooks/realtime';
import {useAccount} from '../../hooks/useAccount';
import {useActivePatient} from '../../hooks/useActivePatient';
import {findDraftProblem, hasDraftContent} from '../../services/Drafts';
import {useLayout} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {createUuid} from '../../utils/createUuid';
import {EmergencyCallBanner} from '../emergency/EmergencyCallBanner';
import {DraftMessageField} from './DraftMessageField';
import {useDraftPrefill} from './useDraftPrefill';

export function NewThreadScreen({
  navigation,
  route,
}: ScreenProps<'NewThread'>): ReactElement {
  const {t} = useTranslation(['chat', 'common']);
  const {practice} = useAccount();
  const patientId = useActivePatient().id;
  const isOnline = useIsOnline();
  const {isLargeText} = useLayout();
  const outbox = useOutbox();
  const drafts = useDrafts();
  const target = getNewThreadDraftTarget(patientId);
  const draft = useDraft(target);
  const hasEarlierText = useDraftPrefill(patientId, route.params);
  const [isEmptySubmitted, setIsEmptySubmitted] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const isSent = useRef(false);
  const messageInput = useRef<TextInput>(null);
  const {subject = '', recipientRole = 'assistant', triageSessionId} = draft;
  const problem = findDraftProblem(draft);
  const isProblemShown = problem && (problem !== 'empty' || isEmptySubmitted);

  function sendDraft(): void {
    if (isSent.current) {
      return;
    }
    setIsEmptySubmitted(problem === 'empty');
    if (problem) {
      messageInput.current?.focus();
      return;
    }
    isSent.current = true;
    const threadId = createUuid();
    const {body, files} = drafts.take(target);
    const newThread = {
      patientId,
      subject: subject.trim(),
      recipientRole,
      triageSessionId,
    };
    outbox.enqueue({threadId, patientId, body, files, newThread});
    navigation.replace('Thread', {threadId});
  }

  function discardDraft(): void {
    setIsConfirmingDiscard(false);
    drafts.discard(target);
    navigation.goBack();
  }

  return (
    <ScrollScreen
      title={t('list.newMessage')}
      subtitle={practice.name}
      onBack={navigation.goBack}
      actions={
        hasDraftContent(draft) && (
          <IconButton
            label={t('newThread.discard')}
            icon="trash-can-outline"
            color="onBrand"
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )
      }
      banner={<EmergencyCallBanner />}
      footer={
        <Button label={t('newThread.send')} icon="send" onPress={sendDraft} />
      }>
      <Notice
        icon="clock-outline"
        message={t('replyTime', {count: practice.replyTimeWorkingDays})}
      />
      {!isOnline && (
        <Notice
          tone="neutral"
          icon="wifi-off"
          message={t('newThread.offline')}
        />
      )}
      <RadioGroup
        label={t('newThread.recipient')}
        options={(['assistant', 'gp'] as const).map(value => ({
          value,
          label: t(`common:roles.${value}`),
          description: t(`newThread.${value}Description`),
        }))}
        value={recipientRole}
        onChange={value => drafts.update(target, {recipientRole: value})}
      />
      <TextField
        label={t('common:fields.optional', {label: t('newThread.subject')})}
        placeholder={
          isLargeText ? undefined : t('newThread.subjectPlaceholder')
        }
        value={subject}
        maxLength={MAX_SUBJECT_LENGTH}
        onChangeText={value => drafts.update(target, {subject: value})}
      />
      {hasEarlierText && <Notice message={t('newThread.draftKept')} />}
      <DraftMessageField
        ref={messageInput}
        target={target}
        label={t('composer.label')}
        error={isProblemShown ? t(`composer.${problem}`) : undefined}
      />
      <ConfirmDialog
        isVisible={isConfirmingDiscard}
        title={t('newThread.discardTitle')}
        message={t('newThread.discardMessage')}
        confirmLabel={t('newThread.discard')}
        cancelLabel={t('newThread.keepDraft')}
        isDestructive
        onConfirm={discardDraft}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </ScrollScreen>
  );
}
