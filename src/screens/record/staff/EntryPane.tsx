import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffEntry} from '../../../api/record';
import {
  Button,
  ButtonRow,
  Card,
  EmptyState,
  Notice,
  ScrollBody,
} from '../../../components';
import {type EntryAction, useStaffRecord} from '../../../hooks/staffRecord';
import {useAccount} from '../../../hooks/useAccount';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {EntryContentView} from '../EntryContentView';
import {EntryActionDialog} from './EntryActionDialog';
import {RecordFallbackBody} from './RecordFallback';
import {RevisionList} from './RevisionList';

function StatusNotice({entry}: {entry: StaffEntry}): ReactElement {
  const {t} = useTranslation('record');
  const {formatDateTime} = useDateFormatter();
  const change = {
    name: entry.updatedByName,
    time: formatDateTime(entry.updatedAt),
  };
  switch (entry.status) {
    case 'draft':
      return (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          title={t('staff.status.draft')}
          message={t('staff.draftBy', change)}
        />
      );
    case 'published':
      return <Notice tone="success" message={t('staff.publishedBy', change)} />;
    case 'retracted':
      return (
        <Notice
          tone="neutral"
          icon="eye-off-outline"
          title={t('staff.retractedBy', change)}
          message={entry.retractionReason}
        />
      );
  }
}

interface EntryPaneProps {
  patientId: string;
  entryId: string;
  /** Called when the entry no longer exists. */
  onClose: () => void;
}

/** One entry: a screen's body on a phone, the detail pane on a tablet. Key it by entry. */
export function EntryPane({
  patientId,
  entryId,
  onClose,
}: EntryPaneProps): ReactElement {
  const {t} = useTranslation(['record', 'common']);
  const navigation = useNavigation();
  const isGp = useAccount().role === 'gp';
  const query = useStaffRecord(patientId);
  // Holds the version that was on screen, so that an edit behind the dialog is refused.
  const [pending, setPending] = useState<{
    action: EntryAction;
    entry: StaffEntry;
  }>();
  const entry =
    query.data?.entries.find(({id}) => id === entryId) ?? pending?.entry;
  if (!query.data || !entry) {
    return <RecordFallbackBody query={query} onBack={onClose} />;
  }
  const {kind, status} = entry;

  function buildAction(action: EntryAction): {
    label: string;
    onPress: () => void;
  } {
    return {
      label: t(`actions.${action}.label`),
      onPress: () => setPending(entry && {action, entry}),
    };
  }

  function openForm(): void {
    navigation.navigate('RecordEntryForm', {patientId, kind, entryId});
  }

  function renderFooter(): ReactElement | null {
    if (status === 'draft') {
      return (
        <ButtonRow
          buttons={[
            {
              label: t('common:actions.edit'),
              variant: 'outline',
              onPress: openForm,
            },
            isGp && buildAction('publish'),
          ]}
        />
      );
    }
    return isGp && status === 'published' ? (
      <ButtonRow
        buttons={[
          {...buildAction('retract'), variant: 'dangerOutline'},
          {label: t('staff.correct'), variant: 'outline', onPress: openForm},
        ]}
      />
    ) : null;
  }

  return (
    <ScrollBody onRefresh={query.refetch} footer={renderFooter()}>
      <StatusNotice entry={entry} />
      <Card>
        <EntryContentView kind={kind} entry={entry} />
      </Card>
      {status === 'draft' && (
        <Button
          {...buildAction('discard')}
          variant="text"
          icon="trash-can-outline"
        />
      )}
      {entry.isCorrected && <RevisionList entry={entry} />}
      {pending && (
        <EntryActionDialog
          {...pending}
          patientName={query.data.patientName}
          onClose={() => setPending(undefined)}
          onDone={
            pending.action === 'discard' ? onClose : () => setPending(undefined)
          }
        />
      )}
    </ScrollBody>
  );
}

export function EntryPlaceholder(): ReactElement {
  const {t} = useTranslation('record');
  return (
    <EmptyState
      icon="folder-heart-outline"
      title={t('staff.placeholderTitle')}
      message={t('staff.placeholderMessage')}
    />
  );
}
