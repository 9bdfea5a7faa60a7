import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomSheet, Button, Notice} from '../../components';
import {NumberedStep} from './NumberedStep';

interface ForgotPasswordSheetProps {
  isVisible: boolean;
  onClose: () => void;
  onEnterCode: () => void;
}

export function ForgotPasswordSheet({
  isVisible,
  onClose,
  onEnterCode,
}: ForgotPasswordSheetProps): ReactElement {
  const {t} = useTranslation('auth');
  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('forgot.title')}
      onClose={onClose}
      footer={<Button label={t('forgot.enterCode')} onPress={onEnterCode} />}>
      <NumberedStep number={1} text={t('forgot.askStep')} />
      <NumberedStep number={2} text={t('forgot.enterStep')} />
      <Notice message={t('forgot.reassurance')} />
    </BottomSheet>
  );
}
