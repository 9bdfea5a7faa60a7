import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow, ScrollScreen} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import type {ScreenProps} from '../../types/routes';
import {AdminGroup} from '../admin/AdminGroup';
import {TemplateMenuGroup} from '../inbox/templates/TemplateMenuGroup';
import {DraftsMenuGroup} from '../record/staff/DraftsMenuGroup';
import {AccountCard} from '../settings/AccountCard';
import {SignOutGroup} from '../settings/SignOutGroup';
import {TriageMenuGroup} from '../triage/TriageMenuGroup';

export function MoreScreen({navigation}: ScreenProps<'More'>): ReactElement {
  const {t} = useTranslation('settings');
  const {role} = useAccount();
  return (
    <ScrollScreen title={t('tabs.More')}>
      <AccountCard />
      <TriageMenuGroup />
      {role !== 'admin' && <DraftsMenuGroup />}
      {role !== 'admin' && <TemplateMenuGroup />}
      {role === 'admin' && <AdminGroup />}
      <MenuGroup>
        <MenuRow
          icon="hospital-building"
          label={t('practice.title')}
          onPress={() => navigation.navigate('PracticeInfo')}
        />
        <MenuRow
          icon="cog-outline"
          label={t('tabs.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </MenuGroup>
      <SignOutGroup />
    </ScrollScreen>
  );
}
