import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StaffAccount} from '../../api/staff';
import {
  Card,
  Divider,
  FactRow,
  MenuGroup,
  MenuRow,
  ScrollBody,
} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {spacing} from '../../theme';
import {CodeStatusFact} from '../activationCode/CodeStatusFact';
import {
  AccessAction,
  IssueCodeAction,
  ResetSecondFactorAction,
} from './StaffActions';
import {StaffIdentity} from './StaffIdentity';

export function StaffDetail({account}: {account: StaffAccount}): ReactElement {
  const {t} = useTranslation(['admin', 'auth']);
  const navigation = useNavigation();
  const {user, practice} = useAccount();
  const {id, displayName, role, hasSecondFactor} = account;
  const canResetCredentials = account.isActive && id !== user.id;
  const unenrolledStatus = practice.requiresSecondFactor
    ? 'pending'
    : 'notRequired';
  return (
    <ScrollBody>
      <Card style={styles.card}>
        <View accessible style={styles.identity}>
          <StaffIdentity account={account} isProminent />
        </View>
        <Divider />
        <FactRow
          icon="account-outline"
          label={t('auth:username')}
          value={account.username}
        />
        <FactRow
          icon="shield-key-outline"
          label={t('auth:secondFactor.title')}
          value={t(
            `member.secondFactor.${hasSecondFactor ? 'enrolled' : unenrolledStatus}`,
          )}
        />
        <CodeStatusFact account={account} />
      </Card>
      <MenuGroup>
        <MenuRow
          icon="pencil-outline"
          label={t('edit.title')}
          onPress={() =>
            navigation.navigate('EditStaff', {userId: id, displayName, role})
          }
        />
        {canResetCredentials && <IssueCodeAction account={account} />}
        {canResetCredentials && hasSecondFactor && (
          <ResetSecondFactorAction account={account} />
        )}
      </MenuGroup>
      <MenuGroup>
        <AccessAction account={account} />
      </MenuGroup>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
  identity: {flexDirection: 'row'},
});
