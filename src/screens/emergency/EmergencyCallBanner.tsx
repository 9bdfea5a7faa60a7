import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {AppText, BottomSheet, EmergencyBanner} from '../../components';
import {useAuth} from '../../hooks/useAuth';
import {EMERGENCY_PHONE_NUMBER} from '../../hooks/useDial';
import {usePracticeStatus} from '../../hooks/usePracticeStatus';
import type {PracticeContact} from '../../utils/openingHours';
import {CallOption} from './CallOption';

function PracticeCallOption({
  practice,
}: {
  practice: PracticeContact;
}): ReactElement {
  const {t} = useTranslation('settings');
  const {phoneNumber, isOutOfHours} = usePracticeStatus(practice);
  return (
    <CallOption
      title={t('emergency.urgentTitle')}
      message={t(
        isOutOfHours
          ? 'emergency.outOfHoursMessage'
          : 'emergency.practiceMessage',
        {
          name: practice.name,
        },
      )}
      phoneNumber={phoneNumber}
      variant="primary"
    />
  );
}

/** The emergency banner with its sheet: 112 and, once signed in, the number that answers now. */
export function EmergencyCallBanner({
  isAtBottom,
}: {
  isAtBottom?: boolean;
}): ReactElement {
  const {t} = useTranslation('settings');
  const {state} = useAuth();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsSheetVisible(true);
  }

  return (
    <>
      <EmergencyBanner isAtBottom={isAtBottom} onPress={openSheet} />
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('emergency.title')}
        onClose={() => setIsSheetVisible(false)}>
        <CallOption
          title={t('emergency.dangerTitle')}
          message={t('emergency.dangerMessage')}
          phoneNumber={EMERGENCY_PHONE_NUMBER}
          variant="danger"
        />
        {state.status === 'signedIn' ? (
          <PracticeCallOption practice={state.account.practice} />
        ) : (
          <AppText>{t('emergency.unknownPracticeMessage')}</AppText>
        )}
        <AppText variant="small" color="secondaryText">
          {t('emergency.disclaimer')}
        </AppText>
      </BottomSheet>
    </>
  );
}
