import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {StaffAccount} from '../../api/staff';
import {Card, Icon, joinLabels} from '../../components';
import {spacing} from '../../theme';
import {StaffIdentity} from './StaffIdentity';
import {useStaffName} from './useStaffName';

interface StaffRowProps {
  account: StaffAccount;
  isSelected: boolean;
  onPress: () => void;
}

export function StaffRow({
  account,
  isSelected,
  onPress,
}: StaffRowProps): ReactElement {
  const {t} = useTranslation(['admin', 'auth', 'common']);
  const name = useStaffName(account);
  const status = account.isActive
    ? t(`auth:activationStates.${account.activationState}`)
    : t('staff.deactivated');
  return (
    <Card
      label={joinLabels(name, t(`common:roles.${account.role}`), status)}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.card}>
      <StaffIdentity account={account} />
      <Icon name="chevron-right" color="secondaryText" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
});
