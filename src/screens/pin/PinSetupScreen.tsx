import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components';
import {useAuth} from '../../hooks/useAuth';
import {NewPinEntry} from './NewPinEntry';

export function PinSetupScreen(): ReactElement {
  const {t} = useTranslation(['pin', 'settings']);
  const {signOut} = useAuth();
  return (
    <NewPinEntry
      title={t('setup.chooseTitle')}
      footer={
        <Button
          variant="text"
          label={t('settings:signOut.label')}
          onPress={() => signOut()}
        />
      }
    />
  );
}
