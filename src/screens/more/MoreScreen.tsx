import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MenuGroup, MenuRow, ScrollScreen} from '../../components';
import type {ScreenProps} from '../../types/routes';
import {AccountCard} from '../settings/AccountCard';
import {SignOutGroup} from '../settings/SignOutGroup';
import {TriageMenuGroup} from '../triage/TriageMenuGroup';

export function MoreScreen({navigation}: ScreenProps<'More'>): ReactElement {
  const {t} = useTranslation('settings');
  return (
    <ScrollScreen title={t('tabs.More')}>
      <AccountCard />
      <TriageMenuGroup />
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
