import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  AppText,
  Card,
  FactRow,
  Pill,
  ScrollScreen,
  SectionCard,
} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {usePracticeStatus} from '../../hooks/usePracticeStatus';
import {spacing} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {formatDigitsForSpeech} from '../../utils/formatText';
import {CallButton} from '../emergency/CallButton';
import {EmergencyCallBanner} from '../emergency/EmergencyCallBanner';
import {OpeningHoursCard} from './OpeningHoursCard';

export function PracticeInfoScreen({
  navigation,
}: ScreenProps<'PracticeInfo'>): ReactElement {
  const {t} = useTranslation('settings');
  const {practice, isStaff} = useAccount();
  const {isOpen, isOutOfHours, label} = usePracticeStatus(practice);
  return (
    <ScrollScreen
      title={t('practice.title')}
      onBack={navigation.goBack}
      banner={!isStaff && <EmergencyCallBanner />}>
      <Card style={styles.summary}>
        <AppText role="heading" variant="title">
          {practice.name}
        </AppText>
        {label && (
          <Pill
            label={label}
            tone={isOpen ? 'success' : 'neutral'}
            icon="clock-outline"
          />
        )}
        {practice.address ? (
          <FactRow
            icon="map-marker-outline"
            label={t('practice.address')}
            value={practice.address}
          />
        ) : null}
        <FactRow
          icon="pound"
          label={t('practice.code')}
          value={practice.agbCode}
          spokenValue={formatDigitsForSpeech(practice.agbCode)}
        />
        <CallButton
          phoneNumber={practice.phone}
          variant={isOutOfHours ? 'outline' : 'primary'}
        />
      </Card>
      {practice.outOfHoursPhone ? (
        <SectionCard icon="weather-night" title={t('practice.outOfHours')}>
          <AppText color="secondaryText">
            {t('practice.outOfHoursMessage')}
          </AppText>
          <CallButton
            phoneNumber={practice.outOfHoursPhone}
            variant={isOutOfHours ? 'primary' : 'outline'}
          />
        </SectionCard>
      ) : null}
      {practice.openingHours.length > 0 && <OpeningHoursCard />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({summary: {gap: spacing.md}});
