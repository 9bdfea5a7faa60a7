import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffThread} from '../../../api/inbox';
import {MAX_BODY_LENGTH} from '../../../api/threads';
import {
  BottomSheet,
  Button,
  ChoiceChips,
  FailureNotice,
  Notice,
  showConfirmationToast,
} from '../../../components';
import {useDrafts} from '../../../hooks/drafts';
import {useForwardThread} from '../../../hooks/inboxActions';
import {useColleagues} from '../../../hooks/staff';
import {useAccount} from '../../../hooks/useAccount';
import {createUuid} from '../../../utils/createUuid';
import {DraftTextField} from '../../chat/DraftTextField';

const ROLES = ['gp', 'assistant'] as const;

interface ForwardSheetProps {
  thread: StaffThread;
  onCancel: () => void;
  onDone: () => void;
}

export function ForwardSheet({
  thread,
  onCancel,
  onDone,
}: ForwardSheetProps): ReactElement {
  const {t} = useTranslation(['inbox', 'common']);
  const {user} = useAccount();
  const colleagues = useColleagues();
  const forwarding = useForwardThread(thread.id);
  const drafts = useDrafts();
  const noteTarget = {key: `forward/${thread.id}`, patientId: thread.patientId};
  // A role, or a colleague's id.
  const [recipient, setRecipient] = useState(
    user.role === 'gp' ? 'assistant' : 'gp',
  );
  // Only an unchanged retry keeps its id, which the server then treats as a duplicate.
  const [clientId, setClientId] = useState(() => createUuid());

  function submitForwarding(): void {
    const recipientRole = ROLES.find(role => role === recipient);
    forwarding.mutate(
      {
        clientId,
        note: drafts.get(noteTarget).body,
        ...(recipientRole ? {recipientRole} : {assigneeId: recipient}),
      },
      {
        onSuccess({staff, recipientRole: role}) {
          drafts.discard(noteTarget);
          showConfirmationToast(
            staff.assigneeName
              ? t('forward.doneNamed', {name: staff.assigneeName})
              : t(`forward.done.${role}`),
          );
          onDone();
        },
      },
    );
  }

  return (
    <BottomSheet
      isVisible
      title={t('forward.title')}
      onClose={onCancel}
      footer={
        <>
          <FailureNotice error={forwarding.error} />
          <Button
            label={t('forward.submit')}
            icon="share"
            isLoading={forwarding.isPending}
            onPress={submitForwarding}
          />
        </>
      }>
      {ROLES.map(role => (
        <ChoiceChips
          key={role}
          label={t(`common:roles.${role}`)}
          options={[
            {value: role, label: t(`forward.anyone.${role}`)},
            ...(colleagues.data ?? [])
              .filter(
                colleague =>
                  colleague.role === role && colleague.id !== user.id,
              )
              .map(({id, displayName}) => ({value: id, label: displayName})),
          ]}
          value={recipient}
          onChange={value => {
            setRecipient(value);
            setClientId(createUuid());
          }}
        />
      ))}
      {colleagues.isLoadingError && (
        <Notice
          tone="warning"
          message={t('forward.colleaguesFailed')}
          action={{
            label: t('common:actions.retry'),
            onPress: () => colleagues.refetch(),
          }}
        />
      )}
      <DraftTextField
        target={noteTarget}
        label={t('common:fields.optional', {label: t('reply.modes.note')})}
        hint={t('forward.noteHint')}
        maxLength={MAX_BODY_LENGTH}
        onChangeText={() => setClientId(createUuid())}
      />
    </BottomSheet>
  );
}
