import {useNavigation} from '@react-navigation/native';
import type {UseMutationResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {NewStaff, StaffRole} from '../../api/staff';
import {
  Button,
  Card,
  FailureNotice,
  FormTextField,
  type IconName,
  RadioGroup,
  ScrollScreen,
} from '../../components';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {spacing} from '../../theme';

const ROLE_OPTIONS: {value: StaffRole; icon: IconName}[] = [
  {value: 'assistant', icon: 'headset'},
  {value: 'gp', icon: 'stethoscope'},
  {value: 'admin', icon: 'shield-account-outline'},
];

interface StaffFormProps {
  title: string;
  submitLabel: string;
  defaultValues: NewStaff;
  mutation: Pick<UseMutationResult, 'error' | 'isPending'>;
  /** Call `allowLeave` before navigating away. */
  onSubmit: (values: NewStaff, allowLeave: () => void) => void;
}

export function StaffForm({
  title,
  submitLabel,
  defaultValues,
  mutation,
  onSubmit,
}: StaffFormProps): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const {control, handleSubmit, formState} = useForm({defaultValues});
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(formState.isDirty);
  return (
    <ScrollScreen
      title={title}
      onBack={navigation.goBack}
      footer={
        <>
          <FailureNotice error={mutation.error} />
          <Button
            label={submitLabel}
            isLoading={mutation.isPending}
            onPress={handleSubmit(values => onSubmit(values, allowLeave))}
          />
        </>
      }>
      <Card style={styles.card}>
        <FormTextField
          control={control}
          name="displayName"
          rules={{validate: value => value.trim() !== ''}}
          label={t('form.name')}
          hint={t('form.nameHint')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          maxLength={100}
        />
        <Controller
          control={control}
          name="role"
          render={({field}) => (
            <RadioGroup
              label={t('form.role')}
              options={ROLE_OPTIONS.map(option => ({
                ...option,
                label: t(`common:roles.${option.value}`),
                description: t(`form.roles.${option.value}`),
              }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {discardDialog}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.lg}});
