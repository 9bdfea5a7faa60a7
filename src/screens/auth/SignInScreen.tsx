import {useMutation} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {type LoginInput, requestTokens} from '../../api/account';
import {
  AppText,
  Button,
  Card,
  FormTextField,
  Notice,
  ScrollScreen,
} from '../../components';
import {useApi} from '../../hooks/useApi';
import {useAuth} from '../../hooks/useAuth';
import {getFailureMessage} from '../../i18n';
import {EmergencyCallLayout} from '../emergency/EmergencyCallLayout';
import {SignOutNotice} from '../pin/SignOutNotice';

export function SignInScreen(): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const api = useApi();
  const {signIn} = useAuth();
  const {control, handleSubmit} = useForm<LoginInput>({
    defaultValues: {username: '', password: ''},
  });
  const {mutate, error, isPending} = useMutation({
    mutationFn: async (input: LoginInput) =>
      signIn(await requestTokens(api, input)),
  });
  const submit = handleSubmit(input => mutate(input));
  const rules = {required: t('common:fields.required')};
  return (
    <EmergencyCallLayout>
      <ScrollScreen background="brand" isCentered>
        <Card>
          <AppText role="heading" variant="title">
            {t('signIn')}
          </AppText>
          <SignOutNotice />
          <FormTextField
            control={control}
            name="username"
            rules={rules}
            label={t('username')}
            icon="account-outline"
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            control={control}
            name="password"
            rules={rules}
            label={t('password')}
            icon="lock-outline"
            autoComplete="current-password"
            isPassword
            onSubmitEditing={submit}
          />
          {error && <Notice tone="danger" message={getFailureMessage(error)} />}
          <Button label={t('signIn')} isLoading={isPending} onPress={submit} />
        </Card>
      </ScrollScreen>
    </EmergencyCallLayout>
  );
}
