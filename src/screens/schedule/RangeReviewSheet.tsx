import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SlotAction, SlotRange, SlotRangeSummary} from '../../api/slots';
import {
  AppText,
  BottomSheet,
  Button,
  FailureNotice,
  ListSkeleton,
  Notice,
  QueryView,
} from '../../components';
import {useChangeSlots, useRangeSummary} from '../../hooks/slots';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {AffectedPatientRow} from './AffectedPatientRow';

/** Counts the slots that `action` changes without cancelling an appointment. */
function countChangedSlots(
  action: SlotAction,
  {freeCount, blockedCount}: SlotRangeSummary,
): number {
  return {
    block: freeCount,
    unblock: blockedCount,
    remove: freeCount + blockedCount,
  }[action];
}

interface RangeReviewSheetProps {
  action: SlotAction;
  range: SlotRange;
  clinicianName: string;
  onChanged: (
    slotCount: number,
    cancelled: SlotRangeSummary['appointments'],
  ) => void;
  onClose: () => void;
}

export function RangeReviewSheet({
  action,
  range,
  clinicianName,
  onChanged,
  onClose,
}: RangeReviewSheetProps): ReactElement {
  const {t} = useTranslation('schedule');
  const {role} = useAccount();
  const {formatDateTime} = useDateFormatter();
  const query = useRangeSummary(range);
  const {mutate, variables, isPending, error} = useChangeSlots();
  const slotCount = query.data ? countChangedSlots(action, query.data) : 0;
  const appointments =
    action === 'block' ? (query.data?.appointments ?? []) : [];
  const hasAppointments = appointments.length > 0;
  const actionVariant = action === 'remove' ? 'danger' : 'primary';
  const isCancelling = variables?.cancelAppointmentIds !== undefined;

  function applyChange(cancelAppointmentIds?: string[]): void {
    mutate(
      {action, ...range, cancelAppointmentIds},
      {
        onSuccess: result =>
          onChanged(result.slotCount, cancelAppointmentIds ? appointments : []),
      },
    );
  }

  function describeKeptSlots(count: number): string {
    const text = t('range.kept', {count});
    return role === 'admin' ? `${text} ${t('range.askColleague')}` : text;
  }

  const footer = (
    <>
      <FailureNotice error={error} />
      {hasAppointments && (
        <Button
          variant="danger"
          label={t('range.confirm.cancel', {count: appointments.length})}
          isLoading={isPending && isCancelling}
          onPress={() => applyChange(appointments.map(({id}) => id))}
        />
      )}
      {slotCount > 0 && (
        <Button
          variant={hasAppointments ? 'outline' : actionVariant}
          label={
            hasAppointments
              ? t('range.confirm.freeOnly')
              : t(`range.confirm.${action}`, {count: slotCount})
          }
          isLoading={isPending && !isCancelling}
          onPress={() => applyChange()}
        />
      )}
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t(`range.reviewTitles.${action}`)}
      onClose={onClose}
      footer={(hasAppointments || slotCount > 0) && footer}>
      <AppText
        variant="label"
        color="accentText">{`${clinicianName}\n${formatDateTime(range.start)} – ${formatDateTime(range.end)}`}</AppText>
      <QueryView query={query} skeleton={<ListSkeleton rowCount={2} />}>
        {({bookedCount}) =>
          hasAppointments ? (
            <>
              <Notice
                tone="warning"
                title={t('range.affected', {count: appointments.length})}
                message={t('range.affectedMessage')}
              />
              {appointments.map(appointment => (
                <AffectedPatientRow
                  key={appointment.id}
                  appointment={appointment}
                  warning={
                    appointment.isSignedIn ? undefined : t('range.notSignedIn')
                  }
                />
              ))}
            </>
          ) : (
            <>
              <AppText>
                {t(
                  slotCount === 0
                    ? 'range.nothing'
                    : `range.explanations.${action}`,
                )}
              </AppText>
              {bookedCount > 0 && action !== 'unblock' && (
                <Notice
                  tone="warning"
                  message={describeKeptSlots(bookedCount)}
                />
              )}
            </>
          )
        }
      </QueryView>
    </BottomSheet>
  );
}
