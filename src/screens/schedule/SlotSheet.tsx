import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {
  Clinician,
  Slot,
  SlotAction,
  SlotRangeResult,
} from '../../api/slots';
import {
  BottomSheet,
  Button,
  type ButtonProps,
  FactRow,
  FailureNotice,
  Notice,
  showFailureToast,
  showConfirmationToast,
} from '../../components';
import {useChangeSlots} from '../../hooks/slots';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNowWithDeadlines} from '../../hooks/useNowWithDeadlines';
import {CONSULT_TYPE_ICONS} from '../appointments/consultTypes';

const ACTION_BUTTONS: Record<
  SlotAction,
  Pick<ButtonProps, 'icon' | 'variant'>
> = {
  block: {icon: 'lock-outline', variant: 'outline'},
  unblock: {icon: 'lock-open-variant-outline', variant: 'outline'},
  remove: {icon: 'delete-outline', variant: 'dangerOutline'},
};

const STATE_ACTIONS: Record<Slot['state'], SlotAction[]> = {
  free: ['block', 'remove'],
  blocked: ['unblock', 'remove'],
  booked: [],
};

interface SlotSheetProps {
  slot: Slot;
  clinician: Clinician;
  onClose: () => void;
}

export function SlotSheet({
  slot,
  clinician,
  onClose,
}: SlotSheetProps): ReactElement {
  const {t} = useTranslation(['schedule', 'appointments']);
  const navigation = useNavigation();
  const {role} = useAccount();
  const {formatDateTime} = useDateFormatter();
  const {mutate, variables, isPending, error} = useChangeSlots();
  const {id, staffId, start, end, durationMin, type, state} = slot;
  const now = useNowWithDeadlines([start, end]);
  const hasEnded = now >= Date.parse(end);
  const isBookable =
    role !== 'admin' &&
    clinician.isBookable &&
    state === 'free' &&
    now < Date.parse(start);

  function bookPatient(): void {
    onClose();
    navigation.navigate('StaffBooking', {
      slot: {id, start, durationMin, type, staffName: clinician.name},
    });
  }

  function finishChange(
    {slotCount}: SlotRangeResult,
    action: SlotAction,
  ): void {
    if (slotCount === 0) {
      showFailureToast(t('slot.unchanged'));
    } else {
      showConfirmationToast(t(`range.done.${action}`, {count: slotCount}));
    }
    onClose();
  }

  return (
    <BottomSheet isVisible title={formatDateTime(start)} onClose={onClose}>
      <FactRow
        icon={CONSULT_TYPE_ICONS[type]}
        label={clinician.name}
        value={`${t(`appointments:types.${type}`)} · ${t('appointments:duration', {count: durationMin})}`}
      />
      <FailureNotice error={error} />
      {state === 'booked' && <Notice message={t('slot.hiddenPatient')} />}
      {state !== 'booked' && hasEnded && <Notice message={t('slot.ended')} />}
      {isBookable && (
        <Button
          icon="account-plus-outline"
          label={t('slot.book')}
          onPress={bookPatient}
        />
      )}
      {!hasEnded &&
        STATE_ACTIONS[state].map(action => (
          <Button
            key={action}
            {...ACTION_BUTTONS[action]}
            label={t(`slot.${action}`)}
            isLoading={isPending && variables.action === action}
            onPress={() =>
              mutate(
                {action, staffId, start, end},
                {onSuccess: result => finishChange(result, action)},
              )
            }
          />
        ))}
    </BottomSheet>
  );
}
