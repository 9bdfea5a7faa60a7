import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {SignOutDialog} from '../settings/SignOutDialog';
import {CurrentPinEntry} from './CurrentPinEntry';

export function PinLockScreen(): ReactElement {
  const {t} = useTranslation('pin');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <CurrentPinEntry
        title={t('lock.title')}
        footer={
          <Button
            variant="text"
            label={t('forgot.label')}
            onPress={() => setIsDialogVisible(true)}
          />
        }
      />
      <SignOutDialog
        isVisible={isDialogVisible}
        reason="forgotPin"
        title={t('forgot.title')}
        message={t('forgot.message')}
        cancelLabel={t('forgot.cancel')}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
