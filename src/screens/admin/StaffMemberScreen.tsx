import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, QueryView, Screen} from '../../components';
import {useStaffAccounts} from '../../hooks/staff';
import type {ScreenProps} from '../../types/routes';
import {StaffDetail} from './StaffDetail';

export function StaffMemberScreen({
  navigation,
  route,
}: ScreenProps<'StaffMember'>): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const {query, items} = useStaffAccounts();
  const account = items.find(({id}) => id === route.params.userId);
  return (
    <Screen title={t('member.title')} onBack={navigation.goBack}>
      <QueryView query={query}>
        {() =>
          account ? (
            <StaffDetail account={account} />
          ) : (
            <EmptyState
              icon="account-question-outline"
              title={t('common:loadFailed')}
              message={t('common:errors.not_found')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
