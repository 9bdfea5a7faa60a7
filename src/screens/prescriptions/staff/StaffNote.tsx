import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_REPEAT_NOTE_LENGTH, type RepeatReview} from '../../../api/repeats';
import {BottomSheet, Button, FailureNotice, Notice} from '../../../components';
import {useDraft, useDrafts} from '../../../hooks/drafts';
import {useUpdateStaffNote} from '../../../hooks/repeatQueue';
import {DraftTextField} from '../../chat/DraftTextField';
import {getStaffNoteTarget} from './draftTargets';

/** The note for the GP. Unsaved text is kept as a draft. */
export function StaffNote({review}: {review: RepeatReview}): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {staffNote} = review;
  const name = review.staffNoteByName ?? '';
  const [isOpen, setIsOpen] = useState(false);
  const update = useUpdateStaffNote(review.id);
  const drafts = useDrafts();
  const target = getStaffNoteTarget(review.id, review.patientId);
  const note = useDraft(target).body;
  // The saved note that the draft started from; unknown for a draft from an earlier visit.
  const [baseNote, setBaseNote] = useState('');
  const hasDraft = note !== '' && note !== staffNote;
  const hasConflict = !update.isPending && staffNote !== baseNote;

  function openSheet(): void {
    if (!hasDraft) {
      drafts.update(target, {body: staffNote});
      setBaseNote(staffNote);
    }
    update.reset();
    setIsOpen(true);
  }

  function closeSheet(): void {
    if (note === baseNote) {
      drafts.discard(target);
    }
    setIsOpen(false);
  }

  function saveNote(): void {
    update.mutate(
      {note, previousNote: staffNote},
      {
        onSuccess: saved => {
          drafts.discard(target);
          setBaseNote(saved.staffNote);
          setIsOpen(false);
        },
      },
    );
  }

  return (
    <>
      {staffNote !== '' && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          title={t('staffNote.from', {name})}
          message={staffNote}
          action={{
            label: t(hasDraft ? 'staffNote.continue' : 'staffNote.edit'),
            onPress: openSheet,
          }}
        />
      )}
      {staffNote === '' && review.status === 'submitted' && (
        <Button
          label={t(hasDraft ? 'staffNote.continue' : 'staffNote.add')}
          variant="outline"
          icon="note-edit-outline"
          isCompact
          onPress={openSheet}
        />
      )}
      <BottomSheet
        isVisible={isOpen}
        title={t('staffNote.title')}
        onClose={closeSheet}
        footer={
          <Button
            label={t(hasConflict ? 'staffNote.replace' : 'staffNote.save')}
            isLoading={update.isPending}
            onPress={saveNote}
          />
        }>
        {hasConflict && (
          <Notice
            tone="warning"
            title={staffNote ? t('staffNote.conflict', {name}) : undefined}
            message={staffNote || t('staffNote.removed')}
          />
        )}
        <DraftTextField
          target={target}
          label={t('staffNote.label')}
          hint={t('staffNote.hint')}
          autoFocus
          maxLength={MAX_REPEAT_NOTE_LENGTH}
        />
        <FailureNotice error={update.error} />
      </BottomSheet>
    </>
  );
}
