import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ProxyGrant} from '../../api/family';
import {AppText, Avatar, Button, Card, Pill} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import {spacing, useLayout} from '../../theme';

interface GrantCardProps {
  grant: ProxyGrant;
  /** The other party: the proxy or the patient. */
  name: string;
  onRevoke: () => void;
}

export function GrantCard({
  grant,
  name,
  onRevoke,
}: GrantCardProps): ReactElement {
  const {t} = useTranslation('family');
  const navigation = useNavigation();
  const {isStaff} = useAccount();
  const {isLargeText} = useLayout();
  const {formatLongDate} = useDateFormatter();
  const now = useNow();
  const {expiresAt, patientId, proxyPatientId, proxyName} = grant;
  const hasEnded = expiresAt !== null && new Date(expiresAt) <= now;
  const endLabel = expiresAt
    ? t(hasEnded ? 'grant.endedOn' : 'grant.endsOn', {
        date: formatLongDate(expiresAt),
      })
    : t('grant.noEndDate');
  return (
    <Card style={styles.card}>
      <View accessible style={styles.row}>
        {!isLargeText && <Avatar name={name} />}
        <View style={styles.texts}>
          <AppText variant="bodyStrong">{name}</AppText>
          <AppText variant="small" color="secondaryText">
            {t('grant.grantedBy', {
              name: grant.grantedByName,
              date: formatLongDate(grant.createdAt),
            })}
          </AppText>
          <View style={styles.pills}>
            <Pill
              label={t(`grant.relationships.${grant.relationship}`)}
              tone="info"
            />
            <Pill label={endLabel} tone={hasEnded ? 'warning' : 'neutral'} />
            {grant.hasConsent && (
              <Pill label={t('grant.consentRecorded')} tone="success" />
            )}
          </View>
        </View>
      </View>
      {!hasEnded && (
        <Button
          label={t('grant.revoke')}
          accessibilityLabel={t('grant.revokeNamed', {name})}
          variant="dangerOutline"
          isCompact
          onPress={onRevoke}
        />
      )}
      {hasEnded && isStaff && (
        <Button
          label={t('grant.renew')}
          variant="outline"
          isCompact
          onPress={() =>
            navigation.navigate('GrantAccess', {
              patientId,
              proxy: {id: proxyPatientId, name: proxyName},
            })
          }
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  texts: {flex: 1, gap: spacing.xs},
  pills: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs},
});
