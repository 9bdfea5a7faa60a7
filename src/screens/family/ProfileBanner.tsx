import {NavigationRouteContext} from '@react-navigation/native';
import {type ReactElement, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {usePatientSelection} from '../../context/ActivePatientProvider';
import {formatPatientName} from '../../utils/formatText';
import {ProfileSheet} from './ProfileSheet';

/** A switch discards screen state, so only these screens, which hold no input, offer it. */
const SWITCHABLE_TABS = ['Home', 'Chat', 'Appointments', 'Settings'] as const;

/** Also shown on the user's own profile, where a parent could otherwise write about their child. */
export function ProfileBanner(): ReactElement | null {
  const {t} = useTranslation('family');
  const {activePatient, patients} = usePatientSelection();
  const routeName = useContext(NavigationRouteContext)?.name;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (!activePatient || patients.length < 2) {
    return null;
  }
  const {givenName, isSelf} = activePatient;
  const tab = SWITCHABLE_TABS.find(name => name === routeName);
  return (
    <>
      <Banner
        icon={isSelf ? 'account-outline' : 'account-heart-outline'}
        tone={isSelf ? 'neutral' : 'info'}
        label={
          isSelf
            ? t('profile.actingForSelf', {name: givenName})
            : t('profile.actingFor', {name: formatPatientName(activePatient)})
        }
        onPress={tab && (() => setIsSheetVisible(true))}
      />
      {tab && isSheetVisible && (
        <ProfileSheet tab={tab} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}
