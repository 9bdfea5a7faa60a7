import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components';
import {usePatientSelection} from '../../context/ActivePatientProvider';
import {ProfileSheet} from './ProfileSheet';

/** A header button with its sheet. Renders nothing for a user with one profile. */
export function ProfileSwitcher(): ReactElement | null {
  const {t} = useTranslation('family');
  const {patients} = usePatientSelection();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (patients.length < 2) {
    return null;
  }
  return (
    <>
      <IconButton
        label={t('profile.switch')}
        icon="account-switch-outline"
        color="onBrand"
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <ProfileSheet tab="Home" onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
