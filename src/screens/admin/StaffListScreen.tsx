import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, PagedList, Screen, SplitView} from '../../components';
import {useStaffAccounts} from '../../hooks/staff';
import {useLayout} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {StaffDetail} from './StaffDetail';
import {StaffRow} from './StaffRow';

export function StaffListScreen({
  navigation,
}: ScreenProps<'StaffList'>): ReactElement {
  const {t} = useTranslation('admin');
  const {isWide} = useLayout();
  const {query, items} = useStaffAccounts();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedAccount = items.find(({id}) => id === selectedId);

  function openAccount(userId: string): void {
    if (isWide) {
      setSelectedId(userId);
    } else {
      navigation.navigate('StaffMember', {userId});
    }
  }

  return (
    <Screen title={t('staff.title')} onBack={navigation.goBack}>
      <SplitView
        list={
          <PagedList
            query={query}
            items={items}
            getKey={account => account.id}
            getSectionTitle={account =>
              t(
                account.isActive
                  ? 'staff.currentSection'
                  : 'staff.formerSection',
              )
            }
            renderItem={account => (
              <StaffRow
                account={account}
                isSelected={isWide && account.id === selectedId}
                onPress={() => openAccount(account.id)}
              />
            )}
            floatingButton={{
              label: t('add.title'),
              icon: 'account-plus-outline',
              onPress: () => navigation.navigate('AddStaff'),
            }}
            // The list always holds the signed-in admin.
            empty={null}
          />
        }
        detail={
          selectedAccount && (
            <StaffDetail key={selectedAccount.id} account={selectedAccount} />
          )
        }
        placeholder={
          <EmptyState
            icon="account-group-outline"
            title={t('staff.chooseTitle')}
            message={t('staff.chooseMessage')}
          />
        }
      />
    </Screen>
  );
}
