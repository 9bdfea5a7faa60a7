import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, BottomSheet, EmergencyBanner} from '../../components';
import {useAuth} from '../../hooks/useAuth';
import {EMERGENCY_PHONE_NUMBER} from '../../hooks/useDial';
import {usePracticeStatus} from '../../hooks/usePracticeStatus';
import {getKnownPractice} from '../../services/AuthSession';
import type {PracticeContact} from '../../utils/openingHours';
import {CallOption} from './CallOption';
import {OutOfHoursFallback} from './OutOfHoursFallback';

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

/** The emergency banner with its sheet: 112 and, once the practice is known, its numbers. */
export function EmergencyCallBanner({
  isAtBottom,
}: {
  isAtBottom?: boolean;
}): ReactElement {
  const {t} = useTranslation('settings');
  const practice = getKnownPractice(useAuth().state);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <EmergencyBanner
        isAtBottom={isAtBottom}
        onPress={() => setIsSheetVisible(true)}
      />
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
        {practice ? (
          <>
            <PracticeCallOption practice={practice} />
            <OutOfHoursFallback practice={practice} />
          </>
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
