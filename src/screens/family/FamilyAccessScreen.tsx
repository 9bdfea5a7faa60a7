import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProxyGrant} from '../../api/family';
import {EmptyState, ListScreen, Notice} from '../../components';
import {useFamilyAccess} from '../../hooks/family';
import {useAccount} from '../../hooks/useAccount';
import type {ScreenProps} from '../../types/routes';
import {GrantCard} from './GrantCard';
import {RevokeAccessDialog} from './RevokeAccessDialog';

export function FamilyAccessScreen({
  navigation,
  route,
}: ScreenProps<'FamilyAccess'>): ReactElement {
  const {t} = useTranslation('family');
  const {patientId} = route.params;
  const {isStaff, patients} = useAccount();
  const query = useFamilyAccess(patientId);
  const [grantToRevoke, setGrantToRevoke] = useState<ProxyGrant | null>(null);
  const {patientName, proxies = [], dependants = []} = query.data ?? {};
  const grants = [...proxies, ...dependants];
  const isSelf = patients.some(
    patient => patient.id === patientId && patient.isSelf,
  );
  const addAction = isStaff
    ? {
        label: t('add.title'),
        onPress: () => navigation.navigate('GrantAccess', {patientId}),
      }
    : undefined;

  function getSectionTitle(grant: ProxyGrant): string {
    const section = grant.patientId === patientId ? 'proxies' : 'dependants';
    return isSelf
      ? t(`${section}OfSelf`)
      : t(section, {name: patientName ?? ''});
  }

  return (
    <>
      <ListScreen
        title={t('title')}
        subtitle={isStaff ? patientName : undefined}
        onBack={navigation.goBack}
        query={query}
        items={grants}
        getKey={grant => grant.id}
        getSectionTitle={getSectionTitle}
        note={
          <Notice
            message={isStaff ? t('scope') : `${t('scope')} ${t('askPractice')}`}
          />
        }
        renderItem={grant => (
          <GrantCard
            grant={grant}
            name={
              grant.patientId === patientId
                ? grant.proxyName
                : grant.patientName
            }
            onRevoke={() => setGrantToRevoke(grant)}
          />
        )}
        floatingButton={
          addAction && {...addAction, icon: 'account-plus-outline'}
        }
        empty={
          <EmptyState
            icon="account-heart-outline"
            title={t('empty.title')}
            message={t(isStaff ? 'empty.staffMessage' : 'empty.patientMessage')}
            action={
              addAction ?? {
                label: t('empty.patientAction'),
                onPress: () =>
                  navigation.navigate('NewThread', {subject: t('title')}),
              }
            }
          />
        }
      />
      {grantToRevoke && (
        <RevokeAccessDialog
          grant={grantToRevoke}
          onClose={() => setGrantToRevoke(null)}
        />
      )}
    </>
  );
}
