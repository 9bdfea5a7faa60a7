import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StaffAccount} from '../../api/staff';
import {AppText, Avatar, Pill} from '../../components';
import {spacing, useLayout} from '../../theme';
import {ActivationPill} from '../activationCode/ActivationPill';
import {useStaffName} from './useStaffName';

interface StaffIdentityProps {
  account: StaffAccount;
  isProminent?: boolean;
}

/** Name and role, with a pill when the account cannot be used. */
export function StaffIdentity({
  account,
  isProminent = false,
}: StaffIdentityProps): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const {isLargeText} = useLayout();
  const name = useStaffName(account);
  const {displayName, role, isActive, activationState} = account;
  return (
    <View style={styles.row}>
      {!isLargeText && (
        <Avatar
          name={displayName}
          size={isProminent ? 56 : 44}
          hasRing={isProminent}
        />
      )}
      <View style={styles.texts}>
        <AppText variant={isProminent ? 'heading' : 'bodyStrong'}>
          {name}
        </AppText>
        <View style={styles.status}>
          <AppText variant="small" color="secondaryText">
            {t(`common:roles.${role}`)}
          </AppText>
          {!isActive && <Pill label={t('staff.deactivated')} />}
          {isActive && activationState !== 'activated' && (
            <ActivationPill state={activationState} />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1, gap: 2},
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
