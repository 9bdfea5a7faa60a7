import {type ReactElement, useState} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {PracticeChanges} from '../../api/practice';
import {
  Button,
  ChoiceChips,
  ConfirmDialog,
  FailureNotice,
  MenuGroup,
  ScrollScreen,
  SectionCard,
  showConfirmationToast,
  SwitchRow,
} from '../../components';
import {useUpdatePractice} from '../../hooks/practice';
import {useAccount} from '../../hooks/useAccount';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import type {ScreenProps} from '../../types/routes';
import {WEEKDAYS} from '../../utils/openingHours';
import {OpeningDayFields} from './OpeningDayFields';
import {PracticeContactFields} from './PracticeContactFields';
import {getPracticeChanges, toPracticeValues} from './practiceForm';

const REPLY_TIME_WORKING_DAYS = [1, 2, 3, 4, 5];

export function EditPracticeScreen({
  navigation,
}: ScreenProps<'EditPractice'>): ReactElement {
  const {t} = useTranslation(['admin', 'auth', 'settings', 'common']);
  const {practice} = useAccount();
  const [defaultValues] = useState(() => toPracticeValues(practice));
  const form = useForm({defaultValues});
  const {control, handleSubmit, formState} = form;
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(formState.isDirty);
  const [unconfirmedChanges, setUnconfirmedChanges] =
    useState<PracticeChanges | null>(null);
  const update = useUpdatePractice();
  const confirmation = unconfirmedChanges?.requiresSecondFactor
    ? 'turnOn'
    : 'turnOff';

  function saveChanges(changes: PracticeChanges): void {
    setUnconfirmedChanges(null);
    update.mutate(changes, {
      onSuccess: () => {
        showConfirmationToast(t('saved'));
        allowLeave();
        navigation.goBack();
      },
    });
  }

  const submit = handleSubmit(values => {
    const changes = getPracticeChanges(defaultValues, values);
    if ('requiresSecondFactor' in changes) {
      setUnconfirmedChanges(changes);
    } else {
      saveChanges(changes);
    }
  });

  return (
    <ScrollScreen
      title={t('practice.title')}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureNotice error={update.error} />
          <Button
            label={t('common:actions.save')}
            isLoading={update.isPending}
            onPress={submit}
          />
        </>
      }>
      <PracticeContactFields control={control} />
      <MenuGroup title={t('settings:practice.openingHours')}>
        {WEEKDAYS.map(weekday => (
          <OpeningDayFields key={weekday} form={form} weekday={weekday} />
        ))}
      </MenuGroup>
      <SectionCard
        icon="message-text-clock-outline"
        title={t('practice.replyTime')}>
        <Controller
          control={control}
          name="replyTimeWorkingDays"
          render={({field}) => (
            <ChoiceChips
              label={t('practice.replyTimeLabel')}
              options={REPLY_TIME_WORKING_DAYS.map(count => ({
                value: String(count),
                label: t('common:dates.days', {count}),
              }))}
              value={String(field.value)}
              onChange={value => field.onChange(Number(value))}
            />
          )}
        />
      </SectionCard>
      <MenuGroup title={t('practice.security')}>
        <Controller
          control={control}
          name="requiresSecondFactor"
          render={({field}) => (
            <SwitchRow
              icon="shield-key-outline"
              label={t('auth:secondFactor.title')}
              description={t('practice.secondFactorHint')}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </MenuGroup>
      {unconfirmedChanges && (
        <ConfirmDialog
          isVisible
          icon="shield-key-outline"
          title={t(`practice.${confirmation}.title`)}
          message={t(`practice.${confirmation}.message`)}
          confirmLabel={t(`practice.${confirmation}.confirm`)}
          isDestructive={confirmation === 'turnOff'}
          onConfirm={() => saveChanges(unconfirmedChanges)}
          onCancel={() => setUnconfirmedChanges(null)}
        />
      )}
      {discardDialog}
    </ScrollScreen>
  );
}
