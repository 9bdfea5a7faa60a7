import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {MAX_REPEAT_NOTE_LENGTH, type RepeatReview} from '../../../api/repeats';
import {BottomSheet, Button, FormTextField, Notice} from '../../../components';
import {useUpdateStaffNote} from '../../../hooks/repeatQueue';
import {getFailureMessage} from '../../../i18n';

/** The note for the GP. Typed text is kept when the sheet is closed. */
export function StaffNote({review}: {review: RepeatReview}): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {staffNote} = review;
  const name = review.staffNoteByName ?? '';
  const [isOpen, setIsOpen] = useState(false);
  const update = useUpdateStaffNote(review.id);
  const {control, formState, handleSubmit, reset} = useForm({
    defaultValues: {note: staffNote},
  });
  const {isDirty, defaultValues} = formState;
  const hasConflict = !update.isPending && staffNote !== defaultValues?.note;

  function openSheet(): void {
    if (!isDirty) {
      reset({note: staffNote});
    }
    update.reset();
    setIsOpen(true);
  }

  function saveNote({note}: {note: string}): void {
    update.mutate(
      {note, previousNote: staffNote},
      {
        onSuccess: saved => {
          reset({note: saved.staffNote});
          setIsOpen(false);
        },
      },
    );
  }

  return (
    <>
      {staffNote !== '' && (
        <Notice
          icon="lock-outline"
          title={t('staffNote.from', {name})}
          message={staffNote}
          action={{label: t('staffNote.edit'), onPress: openSheet}}
        />
      )}
      {staffNote === '' && review.status === 'submitted' && (
        <Button
          label={t('staffNote.add')}
          variant="outline"
          icon="note-edit-outline"
          isCompact
          onPress={openSheet}
        />
      )}
      <BottomSheet
        isVisible={isOpen}
        title={t('staffNote.title')}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t(hasConflict ? 'staffNote.replace' : 'staffNote.save')}
            isLoading={update.isPending}
            onPress={handleSubmit(saveNote)}
          />
        }>
        {hasConflict && (
          <Notice
            tone="warning"
            title={t('staffNote.conflict', {name})}
            message={staffNote || t('staffNote.removed')}
          />
        )}
        <FormTextField
          control={control}
          name="note"
          label={t('medicines.note')}
          hint={t('staffNote.hint')}
          multiline
          autoFocus
          maxLength={MAX_REPEAT_NOTE_LENGTH}
        />
        {update.error && (
          <Notice tone="danger" message={getFailureMessage(update.error)} />
        )}
      </BottomSheet>
    </>
  );
}
