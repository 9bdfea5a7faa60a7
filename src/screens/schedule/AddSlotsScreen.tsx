import {type ReactElement, useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {SlotPattern} from '../../api/slots';
import {
  Button,
  ChoiceChips,
  FailureNotice,
  FormDateField,
  FormTimeField,
  ScrollScreen,
  SegmentedControl,
  showConfirmationToast,
} from '../../components';
import {useCreateSlot} from '../../hooks/slots';
import {useAccount} from '../../hooks/useAccount';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import type {ScreenProps} from '../../types/routes';
import {addCalendarDays, toInstant} from '../../utils/calendarDates';
import {ConsultTypeChips} from '../appointments/ConsultTypeChips';
import {PatternFields} from './PatternFields';
import {PatternPreviewSheet} from './PatternPreviewSheet';

const MODES = ['single', 'weekly'] as const;
const DURATION_OPTIONS = [5, 10, 15, 20, 30, 60].map(value => ({
  value,
  label: String(value),
}));
const DEFAULT_PATTERN_DAY_COUNT = 28;

export function AddSlotsScreen({
  navigation,
  route,
}: ScreenProps<'AddSlots'>): ReactElement {
  const {t} = useTranslation('schedule');
  const {clinician, date} = route.params;
  const {timezone} = useAccount();
  const [mode, setMode] = useState<(typeof MODES)[number]>('single');
  const [previewedPattern, setPreviewedPattern] = useState<SlotPattern>();
  const {mutate, reset, isPending, error} = useCreateSlot();
  const {control, handleSubmit, formState} = useForm<SlotPattern>({
    defaultValues: {
      staffId: clinician.id,
      type: 'inPerson',
      durationMin: 10,
      weekdays: [1, 2, 3, 4, 5],
      startDate: date,
      endDate: addCalendarDays(date, DEFAULT_PATTERN_DAY_COUNT - 1),
      startTime: '08:00',
      endTime: '12:00',
    },
  });
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(formState.isDirty);
  const isSingle = mode === 'single';

  function finishCreation(slotCount: number): void {
    showConfirmationToast(t('add.done', {count: slotCount}));
    setPreviewedPattern(undefined);
    allowLeave();
    navigation.goBack();
  }

  function createSingleSlot({
    staffId,
    type,
    durationMin,
    startDate,
    startTime,
  }: SlotPattern): void {
    mutate(
      {
        staffId,
        type,
        durationMin,
        start: toInstant(startDate, startTime, timezone),
      },
      {onSuccess: () => finishCreation(1)},
    );
  }

  return (
    <ScrollScreen
      title={t('add.title')}
      subtitle={clinician.name}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureNotice error={error} />
          <Button
            label={t(isSingle ? 'add.submitSingle' : 'add.preview')}
            isLoading={isPending}
            onPress={handleSubmit(
              isSingle
                ? createSingleSlot
                : pattern => setPreviewedPattern(pattern),
            )}
          />
        </>
      }>
      <SegmentedControl
        label={t('add.mode')}
        options={MODES.map(value => ({value, label: t(`add.${value}`)}))}
        value={mode}
        onChange={nextMode => {
          reset();
          setMode(nextMode);
        }}
      />
      <Controller
        control={control}
        name="type"
        render={({field}) => (
          <ConsultTypeChips value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="durationMin"
        render={({field}) => (
          <ChoiceChips
            label={t('add.duration')}
            options={DURATION_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {isSingle ? (
        <>
          <FormDateField
            control={control}
            name="startDate"
            label={t('add.date')}
            rules={{required: true}}
          />
          <FormTimeField
            control={control}
            name="startTime"
            label={t('add.time')}
            rules={{required: true}}
          />
        </>
      ) : (
        <PatternFields control={control} />
      )}
      {previewedPattern && (
        <PatternPreviewSheet
          pattern={previewedPattern}
          onCreated={finishCreation}
          onClose={() => setPreviewedPattern(undefined)}
        />
      )}
      {discardDialog}
    </ScrollScreen>
  );
}
