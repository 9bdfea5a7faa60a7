import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow} from '../../components';
import {SignOutDialog} from './SignOutDialog';

export function SignOutGroup(): ReactElement {
  const {t} = useTranslation('settings');
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <>
      <MenuGroup>
        <MenuRow
          icon="logout"
          isDestructive
          label={t('signOut.label')}
          onPress={() => setIsDialogVisible(true)}
        />
      </MenuGroup>
      <SignOutDialog
        isVisible={isDialogVisible}
        reason="user"
        title={t('signOut.title')}
        message={t('signOut.message')}
        cancelLabel={t('signOut.cancel')}
        onCancel={() => setIsDialogVisible(false)}
      />
    </>
  );
}
