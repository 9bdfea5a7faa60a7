import {useNavigation} from '@react-navigation/native';
import type {UseMutationResult} from '@tanstack/react-query';
import {type ReactElement, type ReactNode, useEffect} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {hasErrorCode} from '../../../api/ApiError';
import {
  Button,
  Card,
  FailureNotice,
  FormDateField,
  FormTextField,
  ScrollScreen,
} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {useNow} from '../../../hooks/useNow';
import {usePhoneFieldProps} from '../../../hooks/usePhoneFieldProps';
import {spacing} from '../../../theme';
import {
  EARLIEST_BIRTH_DATE,
  EMAIL_PATTERN,
  isName,
  NUMBER_PATTERN,
  type PatientFormValues,
} from './patientFormRules';

const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  maxLength: 100,
} as const;

interface PatientFormProps {
  title: string;
  submitLabel: string;
  form: UseFormReturn<PatientFormValues>;
  mutation: Pick<UseMutationResult, 'error' | 'isPending'>;
  onSubmit: () => Promise<void>;
  /** Shown below the fields. */
  children: ReactNode;
}

export function PatientForm({
  title,
  submitLabel,
  form: {control, setError},
  mutation,
  onSubmit,
  children,
}: PatientFormProps): ReactElement {
  const {t} = useTranslation(['patients', 'common']);
  const navigation = useNavigation();
  const today = useDateFormatter().formatIsoDate(useNow());
  const phoneProps = usePhoneFieldProps();
  const isNumberTaken = hasErrorCode(mutation.error, 'patient_number_taken');

  useEffect(() => {
    if (isNumberTaken) {
      const message = t('errors.patient_number_taken');
      setError('patientNumber', {message}, {shouldFocus: true});
    }
  }, [isNumberTaken, mutation.error, setError, t]);

  const formatOptional = (label: string): string =>
    t('common:fields.optional', {label});
  return (
    <ScrollScreen
      title={title}
      onBack={navigation.goBack}
      footer={
        <>
          {!isNumberTaken && <FailureNotice error={mutation.error} />}
          <Button
            label={submitLabel}
            isLoading={mutation.isPending}
            onPress={onSubmit}
          />
        </>
      }>
      <Card style={styles.card}>
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="givenName"
          rules={{validate: isName}}
          label={t('fields.givenName')}
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="familyName"
          rules={{validate: isName}}
          label={t('fields.familyName')}
          hint={t('form.familyNameHint')}
          // "van der Berg" starts in lower case.
          autoCapitalize="none"
        />
        <FormDateField
          control={control}
          name="birthDate"
          rules={{
            required: true,
            validate: date =>
              (date >= EARLIEST_BIRTH_DATE && date <= today) ||
              t('form.birthDateOutOfRange'),
          }}
          label={t('fields.birthDate')}
        />
      </Card>
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="patientNumber"
          rules={{
            pattern: {value: NUMBER_PATTERN, message: t('form.invalidNumber')},
          }}
          label={formatOptional(t('fields.patientNumber'))}
          hint={t('form.numberHint')}
          icon="pound"
          autoCapitalize="characters"
          autoCorrect={false}
          maxLength={32}
        />
        <FormTextField
          {...phoneProps}
          control={control}
          name="phone"
          label={formatOptional(t('fields.phone'))}
          hint={t('form.phoneHint')}
          icon="phone-outline"
        />
        <FormTextField
          control={control}
          name="email"
          rules={{
            pattern: {value: EMAIL_PATTERN, message: t('form.invalidEmail')},
          }}
          label={formatOptional(t('fields.email'))}
          icon="email-outline"
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          maxLength={254}
        />
        <FormTextField
          {...NAME_INPUT_PROPS}
          control={control}
          name="pharmacyName"
          label={formatOptional(t('fields.pharmacyName'))}
          icon="mortar-pestle-plus"
        />
      </Card>
      {children}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.lg}});
