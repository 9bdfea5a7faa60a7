import {type ReactElement, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Slot} from '../../api/slots';
import {
  Button,
  EmptyState,
  IconButton,
  Notice,
  QueryView,
  ScrollScreen,
} from '../../components';
import {useSchedule} from '../../hooks/slots';
import {useAccount} from '../../hooks/useAccount';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNow} from '../../hooks/useNow';
import type {ScreenProps} from '../../types/routes';
import {getWeekStart, listVisibleDates} from '../../utils/calendarDates';
import {CalendarSkeleton} from '../appointments/calendar/CalendarSkeleton';
import {useSlotsByDate} from '../appointments/calendar/useSlotsByDate';
import {WeekNavigator} from '../appointments/calendar/WeekNavigator';
import {WaitingPatientList} from '../video/WaitingPatients';
import {ClinicianPicker} from './ClinicianPicker';
import {ScheduleSlots} from './ScheduleSlots';
import {SlotSheet} from './SlotSheet';

export function ScheduleScreen({
  navigation,
}: ScreenProps<'Schedule'>): ReactElement {
  const {t} = useTranslation(['schedule', 'admin']);
  const {role} = useAccount();
  const now = useNow().getTime();
  const today = useDateFormatter().formatIsoDate(now);
  const [chosenDate, setChosenDate] = useState<string>();
  const [chosenStaffId, setChosenStaffId] = useState<string>();
  // A copy, so that the sheet stays mounted while a refetch changes or removes the slot.
  const [openSlot, setOpenSlot] = useState<Slot>();
  const date = chosenDate ?? today;
  const weekStart = getWeekStart(date);
  const query = useSchedule(chosenStaffId, weekStart);
  const {data: schedule, isPlaceholderData} = query;
  const slotsByDate = useSlotsByDate(schedule?.slots);
  const dates = listVisibleDates(weekStart, [
    date,
    today,
    ...slotsByDate.keys(),
  ]);
  const staffId = isPlaceholderData
    ? (chosenStaffId ?? schedule?.staffId)
    : schedule?.staffId;
  const clinician = schedule?.clinicians.find(({id}) => id === staffId);
  const addAction = clinician?.isBookable
    ? {
        label: t('add.title'),
        onPress: () => navigation.navigate('AddSlots', {clinician, date}),
      }
    : undefined;

  const handleSlotPress = useCallback(
    (slot: Slot) =>
      slot.appointment
        ? navigation.navigate('StaffAppointment', {
            appointmentId: slot.appointment.id,
          })
        : setOpenSlot(slot),
    [navigation],
  );

  return (
    <ScrollScreen
      title={t('title')}
      onRefresh={query.refetch}
      contentStyle={styles.content}
      actions={
        <>
          {date !== today && (
            <IconButton
              color="onBrand"
              icon="calendar-today"
              label={t('today')}
              onPress={() => setChosenDate(undefined)}
            />
          )}
          {clinician && (
            <IconButton
              color="onBrand"
              icon="calendar-lock-outline"
              label={t('range.title')}
              onPress={() =>
                navigation.navigate('ChangeSlots', {clinician, date})
              }
            />
          )}
          {addAction && (
            <IconButton color="onBrand" icon="plus" {...addAction} />
          )}
        </>
      }
      footer={
        role !== 'admin' && (
          <Button
            icon="account-search-outline"
            label={t('booking.title')}
            onPress={() => navigation.navigate('StaffBooking')}
          />
        )
      }>
      {schedule && <WaitingPatientList patients={schedule.waitingPatients} />}
      {schedule && clinician && (
        <ClinicianPicker
          clinicians={schedule.clinicians}
          selected={clinician}
          onSelect={setChosenStaffId}
        />
      )}
      {clinician?.isBookable === false && (
        <Notice tone="warning" message={t('formerClinicianNotice')} />
      )}
      <WeekNavigator
        weekStart={weekStart}
        lastDate={dates.at(-1) ?? date}
        onChange={setChosenDate}
      />
      <QueryView
        query={{...query, data: isPlaceholderData ? undefined : schedule}}
        skeleton={<CalendarSkeleton />}
        errorTitle={t('loadFailed')}>
        {() =>
          clinician ? (
            <ScheduleSlots
              dates={dates}
              selectedDate={date}
              slotsByDate={slotsByDate}
              now={now}
              emptyAction={addAction}
              onSelectDate={setChosenDate}
              onPressSlot={handleSlotPress}
            />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('empty.noClinicians')}
              message={t('empty.noCliniciansMessage')}
              action={{
                label: t('admin:add.title'),
                onPress: () => navigation.navigate('AddStaff'),
              }}
            />
          )
        }
      </QueryView>
      {openSlot && clinician && (
        <SlotSheet
          slot={openSlot}
          clinician={clinician}
          onClose={() => setOpenSlot(undefined)}
        />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {maxWidth: '100%'},
});
