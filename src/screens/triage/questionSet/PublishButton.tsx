import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ConfirmDialog,
  showConfirmationToast,
} from '../../../components';
import {usePublishQuestionSet} from '../../../hooks/triageReview';
import {getFailureMessage} from '../../../i18n';

export function PublishButton({setId}: {setId: string}): ReactElement {
  const {t} = useTranslation('triage');
  const publish = usePublishQuestionSet(() =>
    showConfirmationToast(t('publish.success')),
  );
  // Holds the set that was on screen, in case a newer one arrives while the dialog is open.
  const [confirmingSetId, setConfirmingSetId] = useState<string>();

  function closeDialog(): void {
    setConfirmingSetId(undefined);
    publish.reset();
  }

  return (
    <>
      <Button
        icon="publish"
        label={t('publish.label')}
        onPress={() => setConfirmingSetId(setId)}
      />
      <ConfirmDialog
        isVisible={confirmingSetId !== undefined}
        icon="publish"
        title={t('publish.title')}
        message={t('publish.message')}
        confirmLabel={t('publish.confirm')}
        cancelLabel={t('publish.cancel')}
        isLoading={publish.isPending}
        error={publish.error ? getFailureMessage(publish.error) : undefined}
        onConfirm={() => confirmingSetId && publish.mutate(confirmingSetId)}
        onCancel={closeDialog}
      />
    </>
  );
}
