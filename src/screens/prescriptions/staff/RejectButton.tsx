import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  MAX_REPEAT_NOTE_LENGTH,
  type RepeatItem,
  type RepeatReview,
} from '../../../api/repeats';
import {
  BottomSheet,
  Button,
  ChoiceChips,
  FailureNotice,
  joinLabels,
  showConfirmationToast,
} from '../../../components';
import {useDraft, useDrafts} from '../../../hooks/drafts';
import {useRejectItem} from '../../../hooks/repeatQueue';
import {formatMedicationName} from '../../../utils/formatMedicationName';
import {DraftTextField} from '../../chat/DraftTextField';
import {getRejectionTarget} from './draftTargets';

const COMMON_REASONS = ['checkUp', 'tooEarly', 'stopped'] as const;
const DEACTIVATION_REASONS = ['deregistered'] as const;

interface RejectButtonProps {
  review: RepeatReview;
  item: RepeatItem;
  style?: StyleProp<ViewStyle>;
}

/** The typed reason is kept as a draft until the item is decided. */
export function RejectButton({
  review: {id: requestId, patientId, isPatientActive},
  item,
  style,
}: RejectButtonProps): ReactElement {
  const {t} = useTranslation('prescriptions');
  const [isOpen, setIsOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const drafts = useDrafts();
  const target = getRejectionTarget(item.id, patientId);
  const reason = useDraft(target).body;
  const reasonKeys = isPatientActive ? COMMON_REASONS : DEACTIVATION_REASONS;
  const isReasonMissing = reason.trim() === '';
  const rejection = useRejectItem(requestId, item.id, () => {
    drafts.discard(target);
    showConfirmationToast(t('rejection.done', {name: item.name}), {
      isBelowBanner: true,
    });
  });

  function rejectItem(): void {
    setIsSubmitted(true);
    if (!isReasonMissing) {
      rejection.mutate(reason);
    }
  }

  return (
    <>
      <Button
        label={t('review.reject')}
        accessibilityLabel={joinLabels(t('review.reject'), item.name)}
        variant="dangerOutline"
        isCompact
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <BottomSheet
        isVisible={isOpen}
        title={t('rejection.title', {name: formatMedicationName(item.name)})}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t(isPatientActive ? 'rejection.confirm' : 'review.reject')}
            variant="danger"
            isLoading={rejection.isPending}
            onPress={rejectItem}
          />
        }>
        <ChoiceChips
          label={t('rejection.commonReasons')}
          options={reasonKeys.map(key => ({
            value: t(`rejection.${key}.text`) as string,
            label: t(`rejection.${key}.label`),
          }))}
          value={reason}
          onChange={body => drafts.update(target, {body})}
        />
        <DraftTextField
          target={target}
          error={
            isSubmitted && isReasonMissing ? t('rejection.required') : undefined
          }
          label={t('rejection.reason')}
          hint={isPatientActive ? t('rejection.hint') : undefined}
          maxLength={MAX_REPEAT_NOTE_LENGTH}
        />
        <FailureNotice error={rejection.error} />
      </BottomSheet>
    </>
  );
}
