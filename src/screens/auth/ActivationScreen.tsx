import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {ActivationInput} from '../../api/activation';
import {
  Button,
  FailureNotice,
  FormDateField,
  FormTextField,
  ScrollScreen,
  SegmentedControl,
} from '../../components';
import {useCheckActivation} from '../../hooks/signIn';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import type {ScreenProps} from '../../types/routes';
import {removeSeparators} from '../../utils/codes';
import {AuthCard} from './AuthCard';

const PRACTICE_CODE_PATTERN = /^\d{8}$/;
const ACTIVATION_CODE_PATTERN = /^[a-z\d]{12}$/i;
const AUDIENCES = ['patient', 'staff'] as const;

export function ActivationScreen({
  navigation,
}: ScreenProps<'Activation'>): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const [audience, setAudience] =
    useState<(typeof AUDIENCES)[number]>('patient');
  const {control, handleSubmit, formState, reset} = useForm<
    Required<ActivationInput>
  >({
    defaultValues: {practiceCode: '', birthDate: '', code: ''},
  });
  const {discardDialog} = useUnsavedChangesGuard(formState.isDirty);
  const check = useCheckActivation();
  const isPatient = audience === 'patient';

  const submit = handleSubmit(values => {
    const activation = {
      practiceCode: removeSeparators(values.practiceCode),
      birthDate: isPatient ? values.birthDate : undefined,
      code: values.code,
    };
    check.mutate(activation, {
      onSuccess: account => {
        reset(values);
        navigation.navigate('ChoosePassword', {activation, account});
      },
    });
  });

  return (
    <ScrollScreen
      title={t('activation.title')}
      subtitle={t('activation.step', {number: 1})}
      background="brand"
      onBack={navigation.goBack}>
      <AuthCard
        title={t('activation.heading')}
        message={t(`activation.intro.${audience}`)}>
        <SegmentedControl
          label={t('activation.audience')}
          options={AUDIENCES.map(value => ({
            value,
            label: t(`activation.audiences.${value}`),
          }))}
          value={audience}
          onChange={setAudience}
        />
        <FormTextField
          control={control}
          name="practiceCode"
          rules={{
            required: true,
            validate: value =>
              PRACTICE_CODE_PATTERN.test(removeSeparators(value)) ||
              t('activation.practiceCodeInvalid'),
          }}
          label={t('practiceCode')}
          hint={t('activation.practiceCodeHint')}
          icon="hospital-building"
          inputMode="numeric"
          autoComplete="off"
        />
        {isPatient && (
          <FormDateField
            control={control}
            name="birthDate"
            rules={{required: true}}
            label={t('activation.birthDate')}
          />
        )}
        <FormTextField
          control={control}
          name="code"
          rules={{
            required: true,
            validate: value =>
              ACTIVATION_CODE_PATTERN.test(removeSeparators(value)) ||
              t('activation.codeInvalid'),
          }}
          label={t('activationCode')}
          hint={t('activation.codeHint')}
          icon="key-outline"
          shrinksToFit
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          maxLength={64}
          // Only the button submits, so that a refusal beside it is never off screen.
          enterKeyHint="done"
        />
        <FailureNotice error={check.error} />
        <Button
          label={t('common:actions.continue')}
          isLoading={check.isPending}
          onPress={submit}
        />
      </AuthCard>
      {discardDialog}
    </ScrollScreen>
  );
}
