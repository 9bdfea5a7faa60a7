import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {SlotAction, SlotRange, SlotRangeSummary} from '../../api/slots';
import {
  Button,
  FormDateField,
  FormTimeField,
  Notice,
  ScrollScreen,
  SegmentedControl,
  showConfirmationToast,
} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import type {ScreenProps} from '../../types/routes';
import {toInstant} from '../../utils/calendarDates';
import {CallListSheet} from './CallListSheet';
import {EndDateField} from './EndDateField';
import {RangeReviewSheet} from './RangeReviewSheet';

type Appointments = SlotRangeSummary['appointments'];

const SLOT_ACTIONS: SlotAction[] = ['block', 'unblock', 'remove'];

export function ChangeSlotsScreen({
  navigation,
  route,
}: ScreenProps<'ChangeSlots'>): ReactElement {
  const {t} = useTranslation('schedule');
  const {clinician, date} = route.params;
  const {timezone} = useAccount();
  const [action, setAction] = useState<SlotAction>('block');
  const [reviewedRange, setReviewedRange] = useState<SlotRange>();
  const [callList, setCallList] = useState<Appointments>();
  const {control, handleSubmit, formState} = useForm({
    defaultValues: {
      startDate: date,
      startTime: '00:00',
      endDate: date,
      endTime: '23:59',
    },
  });
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(formState.isDirty);

  const reviewRange = handleSubmit(({startDate, startTime, endDate, endTime}) =>
    setReviewedRange({
      staffId: clinician.id,
      start: toInstant(startDate, startTime, timezone),
      end: toInstant(endDate, endTime, timezone),
    }),
  );

  function finishChange(slotCount: number, cancelled: Appointments): void {
    setReviewedRange(undefined);
    allowLeave();
    const unnotified = cancelled.filter(({isSignedIn}) => !isSignedIn);
    if (unnotified.length > 0) {
      setCallList(unnotified);
    } else {
      showConfirmationToast(t(`range.done.${action}`, {count: slotCount}));
      navigation.goBack();
    }
  }

  return (
    <ScrollScreen
      title={t('range.title')}
      subtitle={clinician.name}
      onBack={navigation.goBack}
      footer={<Button label={t('range.review')} onPress={reviewRange} />}>
      <SegmentedControl
        label={t('range.action')}
        options={SLOT_ACTIONS.map(value => ({
          value,
          label: t(`range.actions.${value}`),
        }))}
        value={action}
        onChange={setAction}
      />
      <Notice message={t(`range.explanations.${action}`)} />
      <FormDateField
        control={control}
        name="startDate"
        label={t('add.firstDate')}
        rules={{required: true}}
      />
      <FormTimeField
        control={control}
        name="startTime"
        label={t('range.firstTime')}
        rules={{required: true}}
      />
      <EndDateField control={control} />
      <FormTimeField
        control={control}
        name="endTime"
        label={t('range.lastTime')}
        rules={{
          required: true,
          validate: (endTime, {startDate, startTime, endDate}) =>
            endDate !== startDate ||
            endTime > startTime ||
            t('range.endsBeforeStart'),
        }}
      />
      {reviewedRange && (
        <RangeReviewSheet
          action={action}
          range={reviewedRange}
          clinicianName={clinician.name}
          onChanged={finishChange}
          onClose={() => setReviewedRange(undefined)}
        />
      )}
      {callList && (
        <CallListSheet appointments={callList} onClose={navigation.goBack} />
      )}
      {discardDialog}
    </ScrollScreen>
  );
}
