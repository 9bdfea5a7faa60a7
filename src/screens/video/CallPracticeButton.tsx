import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {spacing} from '../../theme';
import {CallButton} from '../emergency/CallButton';

/** Renders nothing for staff. */
export function CallPracticeButton(): ReactElement | null {
  const {t} = useTranslation('video');
  const {practice, isStaff} = useAccount();
  return isStaff ? null : (
    <View style={styles.group}>
      <AppText variant="small" color="secondaryText" align="center">
        {t('callPracticeHint')}
      </AppText>
      <CallButton variant="outline" phoneNumber={practice.phone} />
    </View>
  );
}

const styles = StyleSheet.create({group: {gap: spacing.sm}});
