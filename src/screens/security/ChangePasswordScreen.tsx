import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {hasErrorCode} from '../../api/ApiError';
import {
  Button,
  Card,
  FailureNotice,
  FormTextField,
  Notice,
  ScrollScreen,
  showConfirmationToast,
} from '../../components';
import {useChangePassword} from '../../hooks/security';
import {useUnsavedChangesGuard} from '../../hooks/useUnsavedChangesGuard';
import {getFailureMessage} from '../../i18n';
import {spacing} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {
  getPasswordRuleMessage,
  NewPasswordFields,
  type NewPasswordValues,
} from '../auth/NewPasswordFields';

type PasswordValues = NewPasswordValues & {currentPassword: string};

function getFieldError(
  error: Error | null,
): {name: keyof PasswordValues; message: string} | null {
  if (hasErrorCode(error, 'incorrect_password')) {
    return {name: 'currentPassword', message: getFailureMessage(error)};
  }
  const message = getPasswordRuleMessage(error, 'newPassword');
  return message ? {name: 'newPassword', message} : null;
}

export function ChangePasswordScreen({
  navigation,
}: ScreenProps<'ChangePassword'>): ReactElement {
  const {t} = useTranslation('auth');
  const form = useForm<PasswordValues>({
    defaultValues: {currentPassword: '', newPassword: '', repeatedPassword: ''},
  });
  const {discardDialog, allowLeave} = useUnsavedChangesGuard(
    form.formState.isDirty,
  );
  const change = useChangePassword();

  const submit = form.handleSubmit(({currentPassword, newPassword}) => {
    if (change.isPending) {
      return;
    }
    change.mutate(
      {currentPassword, newPassword},
      {
        onSuccess: () => {
          showConfirmationToast(t('changePassword.saved'));
          allowLeave();
          navigation.goBack();
        },
        onError: error => {
          const fieldError = getFieldError(error);
          if (fieldError) {
            form.setError(
              fieldError.name,
              {message: fieldError.message},
              {shouldFocus: true},
            );
          }
        },
      },
    );
  });

  return (
    <ScrollScreen
      title={t('changePassword.title')}
      onBack={navigation.goBack}
      footer={
        <>
          {!getFieldError(change.error) && (
            <FailureNotice error={change.error} />
          )}
          <Button
            label={t('newPassword.save')}
            isLoading={change.isPending}
            onPress={submit}
          />
        </>
      }>
      <Card style={styles.card}>
        <FormTextField
          control={form.control}
          name="currentPassword"
          rules={{required: true}}
          label={t('changePassword.current')}
          hint={t('changePassword.currentHint')}
          icon="lock-outline"
          autoComplete="current-password"
          isPassword
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <FormProvider {...form}>
          <NewPasswordFields onSubmit={submit} />
        </FormProvider>
      </Card>
      <Notice message={t('changePassword.otherDevices')} />
      {discardDialog}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({card: {gap: spacing.lg}});
