import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmDialog, IconButton} from '../../../components';
import {useReturnHome} from './useReturnHome';

export function StopButton(): ReactElement {
  const {t} = useTranslation('triage');
  const returnHome = useReturnHome();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        label={t('stop.label')}
        icon="close"
        color="onBrand"
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('stop.title')}
        message={t('stop.message')}
        confirmLabel={t('stop.confirm')}
        cancelLabel={t('stop.cancel')}
        isDestructive
        onConfirm={returnHome}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
