import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Appointment, AppointmentOutcome} from '../../api/appointments';
import {
  Button,
  type IconName,
  SectionCard,
  showConfirmationToast,
} from '../../components';
import {useConcludeAppointment} from '../../hooks/appointments';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNowWithDeadlines} from '../../hooks/useNowWithDeadlines';

const OUTCOMES: {outcome: AppointmentOutcome; icon: IconName}[] = [
  {outcome: 'completed', icon: 'check-circle-outline'},
  {outcome: 'noShow', icon: 'account-off-outline'},
];

/** Sets or corrects the outcome. Renders nothing until one can be set. */
export function OutcomeCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement | null {
  const {t} = useTranslation('schedule');
  const {formatTime} = useDateFormatter();
  const {id, state, start, completionOpensAt} = appointment;
  const now = useNowWithDeadlines([completionOpensAt, start]);
  const {mutate, variables, isPending} = useConcludeAppointment(id);
  if (state === 'cancelled' || now < Date.parse(completionOpensAt)) {
    return null;
  }
  const isMarked = state !== 'booked';
  return (
    <SectionCard
      title={t(
        isMarked ? `appointment.marked.${state}` : 'appointment.outcome',
      )}>
      {OUTCOMES.filter(({outcome}) => outcome !== state).map(
        ({outcome, icon}) => (
          <Button
            key={outcome}
            variant={isMarked ? 'text' : 'outline'}
            icon={icon}
            label={t(
              `appointment.${isMarked ? 'corrections' : 'outcomes'}.${outcome}`,
            )}
            isLoading={isPending && variables === outcome}
            disabledReason={
              outcome === 'noShow' && now < Date.parse(start)
                ? t('appointment.noShowFrom', {time: formatTime(start)})
                : undefined
            }
            onPress={() =>
              mutate(outcome, {
                onSuccess: () =>
                  showConfirmationToast(t(`appointment.marked.${outcome}`)),
              })
            }
          />
        ),
      )}
    </SectionCard>
  );
}
