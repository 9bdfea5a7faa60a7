import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PatientRepeatsPage} from '../../../api/repeats';
import {
  ConfirmDialog,
  EmptyState,
  PagedList,
  showConfirmationToast,
  useBottomInset,
} from '../../../components';
import {useWithdrawRepeat} from '../../../hooks/repeats';
import type {PagedQuery} from '../../../hooks/usePagedQuery';
import {getFailureMessage} from '../../../i18n';
import {RequestCard} from './RequestCard';

interface RequestsPaneProps {
  repeats: PagedQuery<PatientRepeatsPage>;
  onStartRequest: () => void;
}

export function RequestsPane({
  repeats,
  onStartRequest,
}: RequestsPaneProps): ReactElement {
  const {t} = useTranslation('prescriptions');
  const paddingBottom = useBottomInset();
  const withdrawal = useWithdrawRepeat();
  const [withdrawalId, setWithdrawalId] = useState<string>();

  function closeDialog(): void {
    setWithdrawalId(undefined);
    withdrawal.reset();
  }

  function withdrawRequest(requestId: string): void {
    withdrawal.mutate(requestId, {
      onSuccess: () => {
        closeDialog();
        showConfirmationToast(t('requests.withdrawn'));
      },
    });
  }

  return (
    <View style={[styles.pane, {paddingBottom}]}>
      <PagedList
        query={repeats.query}
        items={repeats.items}
        getKey={request => request.id}
        renderItem={request => (
          <RequestCard
            request={request}
            isLatest={request === repeats.items[0]}
            onWithdraw={() => setWithdrawalId(request.id)}
          />
        )}
        empty={
          <EmptyState
            icon="clipboard-text-clock-outline"
            title={t('requests.emptyTitle')}
            message={t('requests.emptyMessage')}
            action={{label: t('requests.emptyAction'), onPress: onStartRequest}}
          />
        }
      />
      {withdrawalId && (
        <ConfirmDialog
          isVisible
          icon="undo"
          isDestructive
          title={t('requests.withdrawTitle')}
          message={t('requests.withdrawMessage')}
          confirmLabel={t('requests.withdraw')}
          cancelLabel={t('requests.keep')}
          isLoading={withdrawal.isPending}
          error={
            withdrawal.error ? getFailureMessage(withdrawal.error) : undefined
          }
          onConfirm={() => withdrawRequest(withdrawalId)}
          onCancel={closeDialog}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: {flex: 1},
});
