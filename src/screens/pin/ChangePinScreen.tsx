import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenFrame, showConfirmationToast} from '../../components';
import type {ScreenProps} from '../../types/routes';
import {CurrentPinEntry} from './CurrentPinEntry';
import {NewPinEntry} from './NewPinEntry';

export function ChangePinScreen({
  navigation,
}: ScreenProps<'ChangePin'>): ReactElement {
  const {t} = useTranslation('pin');
  const [isVerified, setIsVerified] = useState(false);

  function handleSaved(): void {
    showConfirmationToast(t('change.saved'));
    navigation.goBack();
  }

  return (
    <ScreenFrame
      title={t('change.title')}
      background="brand"
      onBack={navigation.goBack}>
      {isVerified ? (
        <NewPinEntry
          hasHeader
          title={t('change.newTitle')}
          onSaved={handleSaved}
        />
      ) : (
        <CurrentPinEntry
          hasHeader
          title={t('change.currentTitle')}
          onVerified={() => setIsVerified(true)}
        />
      )}
    </ScreenFrame>
  );
}
