import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {usePatientSelection} from '../../context/ActivePatientProvider';
import {formatPatientName} from '../../utils/formatText';

/** Also shown on the user's own profile, where a parent could otherwise write about their child. */
export function ProfileBanner(): ReactElement | null {
  const {t} = useTranslation('family');
  const {activePatient, patients} = usePatientSelection();
  if (!activePatient || patients.length < 2) {
    return null;
  }
  const {givenName, isSelf} = activePatient;
  return isSelf ? (
    <Banner
      icon="account-outline"
      tone="neutral"
      label={t('profile.actingForSelf', {name: givenName})}
    />
  ) : (
    <Banner
      icon="account-heart-outline"
      label={t('profile.actingFor', {name: formatPatientName(activePatient)})}
    />
  );
}
