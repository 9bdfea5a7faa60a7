import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SUBJECT_LENGTH} from '../../../api/threads';
import {
  Button,
  EmptyState,
  Notice,
  QueryView,
  ScrollScreen,
  TextField,
} from '../../../components';
import {
  getNewThreadDraftTarget,
  useDraft,
  useDrafts,
} from '../../../hooks/drafts';
import {useRecipient} from '../../../hooks/inbox';
import {useOutbox} from '../../../hooks/outbox';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {findDraftProblem} from '../../../services/Drafts';
import type {ScreenProps} from '../../../types/routes';
import {createUuid} from '../../../utils/createUuid';
import {formatPatientName} from '../../../utils/formatText';
import {DraftMessageField} from '../../chat/DraftMessageField';
import {TemplatePicker} from '../templates/TemplatePicker';

export function StaffNewThreadScreen({
  navigation,
  route,
}: ScreenProps<'StaffNewThread'>): ReactElement {
  const {patientId, triageSessionId} = route.params;
  const {t} = useTranslation(['inbox', 'chat', 'summary', 'common']);
  const {formatBirthDate} = useDateFormatter();
  const recipient = useRecipient(patientId);
  const outbox = useOutbox();
  const drafts = useDrafts();
  const target = getNewThreadDraftTarget(patientId);
  const draft = useDraft(target);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const problem = isSubmitted ? findDraftProblem(draft) : null;

  function sendMessage(): void {
    if (findDraftProblem(drafts.get(target))) {
      setIsSubmitted(true);
      return;
    }
    const {body, files, subject} = drafts.take(target);
    const threadId = createUuid();
    outbox.enqueue({
      threadId,
      patientId,
      body,
      files,
      newThread: {patientId, subject, triageSessionId},
    });
    navigation.replace('StaffThread', {threadId});
  }

  return (
    <ScrollScreen
      title={t('newThread.title')}
      onBack={navigation.goBack}
      footer={
        recipient.data?.isReachable && (
          <Button
            label={t('common:actions.send')}
            icon="send"
            onPress={sendMessage}
          />
        )
      }>
      <QueryView query={recipient}>
        {patient =>
          patient.isReachable ? (
            <>
              <Notice
                icon="account-outline"
                title={t('newThread.recipient', {
                  name: formatPatientName(patient),
                })}
                message={formatBirthDate(patient.birthDate)}
              />
              <TextField
                label={t('common:fields.optional', {
                  label: t('newThread.subject'),
                })}
                maxLength={MAX_SUBJECT_LENGTH}
                value={draft.subject ?? ''}
                onChangeText={subject => drafts.update(target, {subject})}
              />
              <DraftMessageField
                target={target}
                label={t('newThread.message')}
                error={problem ? t(`chat:composer.${problem}`) : undefined}
              />
              <TemplatePicker
                target={target}
                patientName={patient.givenName}
                isProminent
              />
            </>
          ) : (
            <EmptyState
              icon="cellphone-off"
              title={t('newThread.unreachable', {name: patient.givenName})}
              message={t('errors.patient_unreachable')}
              action={{
                label: t('summary:openPatient'),
                onPress: () => navigation.popTo('PatientDetail', {patientId}),
              }}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
