import type {ReactElement} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, FailureNotice, ScrollScreen, TextField} from '../../components';
import {useCompleteActivation} from '../../hooks/signIn';
import type {ScreenProps} from '../../types/routes';
import {AuthCard} from './AuthCard';
import {
  getPasswordRuleMessage,
  NewPasswordFields,
  type NewPasswordValues,
} from './NewPasswordFields';

export function ChoosePasswordScreen({
  navigation,
  route,
}: ScreenProps<'ChoosePassword'>): ReactElement {
  const {t} = useTranslation('auth');
  const {activation, account} = route.params;
  const form = useForm<NewPasswordValues>({
    defaultValues: {newPassword: '', repeatedPassword: ''},
  });
  const completion = useCompleteActivation(activation, account.username);
  const purpose = account.isPasswordReset ? 'reset' : 'first';
  const isRuleViolation = Boolean(
    getPasswordRuleMessage(completion.error, 'password'),
  );

  const submit = form.handleSubmit(({newPassword}) => {
    if (completion.isPending) {
      return;
    }
    completion.mutate(newPassword, {
      onSuccess: challenge => {
        if (challenge) {
          navigation.reset({
            routes: [
              {name: 'SignIn'},
              {name: 'SecondFactor', params: challenge},
            ],
          });
        }
      },
      onError: error => {
        const message = getPasswordRuleMessage(error, 'password');
        if (message) {
          form.setError('newPassword', {message}, {shouldFocus: true});
        }
      },
    });
  });

  return (
    <ScrollScreen
      title={t('choosePassword.title')}
      subtitle={t('activation.step', {number: 2})}
      background="brand"
      onBack={navigation.goBack}>
      <AuthCard
        title={t(`choosePassword.${purpose}.heading`, {
          name: account.displayName,
        })}
        message={t(`choosePassword.${purpose}.intro`, {
          practice: account.practiceName,
        })}>
        {/* An input, so that a password manager saves the username with the password. */}
        <TextField
          label={t('choosePassword.username')}
          hint={t('choosePassword.usernameHint')}
          icon="account-outline"
          shrinksToFit
          value={account.username}
          onChangeText={() => undefined}
          autoComplete="username"
          readOnly
        />
        <FormProvider {...form}>
          <NewPasswordFields onSubmit={submit} />
        </FormProvider>
        {!isRuleViolation && <FailureNotice error={completion.error} />}
        <Button
          label={t('newPassword.save')}
          isLoading={completion.isPending}
          onPress={submit}
        />
      </AuthCard>
    </ScrollScreen>
  );
}
