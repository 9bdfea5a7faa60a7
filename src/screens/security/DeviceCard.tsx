import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SignedInDevice} from '../../api/security';
import {AppText, Button, Card, IconTile, Pill} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../theme';

interface DeviceCardProps {
  device: SignedInDevice;
  name: string;
  onSignOut: () => void;
}

export function DeviceCard({
  device,
  name,
  onSignOut,
}: DeviceCardProps): ReactElement {
  const {t} = useTranslation('auth');
  const {isLargeText} = useLayout();
  const {formatLongDate, formatDateTime} = useDateFormatter();
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        {!isLargeText && <IconTile icon="cellphone" isRound />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="small" color="secondaryText">
            {t('devices.signedIn', {date: formatLongDate(device.createdAt)})}
          </AppText>
          {device.isCurrent ? (
            <Pill label={t('devices.current')} tone="success" icon="check" />
          ) : (
            <AppText variant="small" color="secondaryText">
              {t('devices.lastActive', {
                time: formatDateTime(device.lastActiveAt),
              })}
            </AppText>
          )}
        </View>
      </View>
      {!device.isCurrent && (
        <Button
          label={t('devices.signOut')}
          accessibilityLabel={t('devices.signOutNamed', {name})}
          variant="dangerOutline"
          icon="logout"
          isCompact
          onPress={onSignOut}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
});
