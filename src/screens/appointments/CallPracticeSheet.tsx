import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, BottomSheet, Notice} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {usePracticeStatus} from '../../hooks/usePracticeStatus';
import {CallButton} from '../emergency/CallButton';

/** Always offers the practice's own number: the out-of-hours service cannot change appointments. */
export function CallPracticeSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const {t} = useTranslation('appointments');
  const {practice} = useAccount();
  const {label, isOpen} = usePracticeStatus(practice);
  return (
    <BottomSheet
      isVisible
      title={t('callPrompt.title')}
      onClose={onClose}
      footer={<CallButton phoneNumber={practice.phone} />}>
      <AppText>{t('callPrompt.message')}</AppText>
      {label && (
        <Notice
          icon="clock-outline"
          tone={isOpen ? 'success' : 'neutral'}
          title={practice.name}
          message={label}
        />
      )}
    </BottomSheet>
  );
}
