import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow, ScrollScreen} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import type {ScreenProps} from '../../types/routes';
import {AccountCard} from './AccountCard';
import {DisplayGroup} from './DisplayGroup';
import {NotificationGroup} from './NotificationGroup';
import {PrivacyGroup} from './PrivacyGroup';
import {PrivacyStatementRow} from './PrivacyStatementRow';
import {SecurityGroup} from './SecurityGroup';
import {SignOutGroup} from './SignOutGroup';

/** A tab for patients. Staff open it from More, which shows their account and practice. */
export function AppSettingsScreen({
  navigation,
}: ScreenProps<'Settings'>): ReactElement {
  const {t} = useTranslation(['settings', 'accessLog']);
  const {isStaff, practice} = useAccount();
  return (
    <ScrollScreen
      title={t('tabs.Settings')}
      onBack={isStaff ? navigation.goBack : undefined}>
      {!isStaff && <AccountCard />}
      {!isStaff && <NotificationGroup />}
      <DisplayGroup />
      <SecurityGroup />
      {isStaff ? (
        <MenuGroup title={t('accessLog:privacy')}>
          <PrivacyStatementRow />
        </MenuGroup>
      ) : (
        <PrivacyGroup />
      )}
      {!isStaff && (
        <MenuGroup title={t('groups.yourPractice')}>
          <MenuRow
            icon="hospital-building"
            label={t('practice.title')}
            description={practice.name}
            onPress={() => navigation.navigate('PracticeInfo')}
          />
        </MenuGroup>
      )}
      <SignOutGroup />
    </ScrollScreen>
  );
}
