import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {QueueStage, RepeatReviewItem} from '../../../api/repeats';
import {
  Button,
  ConfirmDialog,
  QueryView,
  ScrollBody,
  showConfirmationToast,
} from '../../../components';
import {useDrafts} from '../../../hooks/drafts';
import {
  useApproveItems,
  useMarkItemsReady,
  useRepeatReview,
} from '../../../hooks/repeatQueue';
import {useAccount} from '../../../hooks/useAccount';
import {CurrentMedicationsCard} from './CurrentMedicationsCard';
import {getRejectionTarget} from './draftTargets';
import {MedicationChangeNotice} from './MedicationChangeNotice';
import {NextRequestBanner} from './NextRequestBanner';
import {RequesterCard} from './RequesterCard';
import {ReviewItemCard} from './ReviewItemCard';
import {StaffNote} from './StaffNote';

interface ReviewPaneProps {
  requestId: string;
  /** The list from which the request was opened. */
  stage?: QueueStage;
  /** Called without `requestId` to return to the list. */
  onOpen: (requestId?: string) => void;
}

export function ReviewPane({
  requestId,
  stage,
  onOpen,
}: ReviewPaneProps): ReactElement {
  const {t} = useTranslation('prescriptions');
  const canDecide = useAccount().role === 'gp';
  const query = useRepeatReview(requestId);
  const drafts = useDrafts();
  const approval = useApproveItems(requestId);
  const preparation = useMarkItemsReady(requestId);
  // A copy, so that the approval acknowledges exactly the changes that the dialog shows.
  const [unconfirmedItems, setUnconfirmedItems] =
    useState<RepeatReviewItem[]>();
  const items = query.data?.items ?? [];
  const undecidedItems = items.filter(item => item.status === 'submitted');
  const approvedItems = items.filter(item => item.status === 'approved');
  const waitingItems = stage === 'decide' ? undecidedItems : approvedItems;
  const isHandled =
    stage !== undefined &&
    stage !== 'done' &&
    query.data !== undefined &&
    waitingItems.length === 0;

  function approveItems(selectedItems: RepeatReviewItem[]): void {
    setUnconfirmedItems(undefined);
    approval.mutate(selectedItems, {
      onSuccess: ({patientId}) => {
        selectedItems.forEach(({id}) =>
          drafts.discard(getRejectionTarget(id, patientId)),
        );
        showConfirmationToast(t('review.approved'), {isBelowBanner: true});
      },
    });
  }

  function startApproval(selectedItems: RepeatReviewItem[]): void {
    if (selectedItems.some(item => item.medicationChange)) {
      setUnconfirmedItems(selectedItems);
    } else {
      approveItems(selectedItems);
    }
  }

  function markItemsReady(selectedItems: RepeatReviewItem[]): void {
    preparation.mutate(selectedItems, {
      onSuccess: ({isPatientActive}) =>
        showConfirmationToast(
          t(
            isPatientActive
              ? 'review.markedReady'
              : 'review.markedReadySilently',
          ),
          {isBelowBanner: true},
        ),
    });
  }

  function isItemPending(itemId: string): boolean {
    return [approval, preparation].some(
      ({isPending, variables}) =>
        isPending && variables.some(item => item.id === itemId),
    );
  }

  function renderBulkAction(): ReactElement | null {
    if (canDecide && query.data?.isPatientActive && undecidedItems.length > 1) {
      return (
        <Button
          label={t('review.approveAll', {count: undecidedItems.length})}
          icon="check-all"
          isLoading={approval.isPending}
          onPress={() => startApproval(undecidedItems)}
        />
      );
    }
    // A medication that changed after approval is marked ready only beside its warning.
    const hasChange = approvedItems.some(item => item.medicationChange);
    return approvedItems.length > 1 && !hasChange ? (
      <Button
        label={t('review.markAllReady', {count: approvedItems.length})}
        icon="shopping-outline"
        isLoading={preparation.isPending}
        onPress={() => markItemsReady(approvedItems)}
      />
    ) : null;
  }

  return (
    <>
      {isHandled && (
        <NextRequestBanner
          stage={stage}
          currentRequestId={requestId}
          onOpen={onOpen}
        />
      )}
      <ScrollBody
        onRefresh={query.refetch}
        footer={!isHandled && renderBulkAction()}>
        <QueryView query={query}>
          {review => (
            <>
              <RequesterCard review={review} />
              <StaffNote review={review} />
              {items.map(item => (
                <ReviewItemCard
                  key={item.id}
                  review={review}
                  item={item}
                  canDecide={canDecide}
                  isPending={isItemPending(item.id)}
                  onApprove={() => startApproval([item])}
                  onMarkReady={() => markItemsReady([item])}
                />
              ))}
              <CurrentMedicationsCard review={review} />
            </>
          )}
        </QueryView>
        {unconfirmedItems && (
          <ConfirmDialog
            isVisible
            icon="alert-outline"
            title={t('review.changeTitle')}
            message={t('review.changeMessage')}
            confirmLabel={t('review.approveAnyway')}
            onConfirm={() => approveItems(unconfirmedItems)}
            onCancel={() => setUnconfirmedItems(undefined)}>
            {unconfirmedItems.map(item => (
              <MedicationChangeNotice key={item.id} item={item} hasTitle />
            ))}
          </ConfirmDialog>
        )}
      </ScrollBody>
    </>
  );
}
