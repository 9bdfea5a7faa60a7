import type {ReactElement} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  AppText,
  Button,
  FailureNotice,
  FormTextField,
  ScrollScreen,
} from '../../components';
import {useSubmitSecondFactor} from '../../hooks/signIn';
import type {ScreenProps} from '../../types/routes';
import {removeSeparators} from '../../utils/codes';
import {AuthCard} from './AuthCard';
import {EnrolmentSteps} from './EnrolmentSteps';

const TOTP_CODE_PATTERN = /^\d{6}$/;

export function SecondFactorScreen({
  navigation,
  route,
}: ScreenProps<'SecondFactor'>): ReactElement {
  const {t} = useTranslation('auth');
  const {username, enrolment} = route.params;
  const {control, handleSubmit} = useForm({defaultValues: {totpCode: ''}});
  const verification = useSubmitSecondFactor(route.params);
  const section = enrolment ? 'enrolment' : 'secondFactor';

  const submit = handleSubmit(({totpCode}) => {
    if (!verification.isPending) {
      verification.mutate(removeSeparators(totpCode));
    }
  });

  return (
    <ScrollScreen
      title={t('secondFactor.title')}
      subtitle={username}
      background="brand"
      onBack={navigation.goBack}>
      <AuthCard title={t(`${section}.heading`)} message={t(`${section}.intro`)}>
        {enrolment && <EnrolmentSteps {...enrolment} />}
        <FormTextField
          control={control}
          name="totpCode"
          rules={{
            validate: value =>
              TOTP_CODE_PATTERN.test(removeSeparators(value)) ||
              t('secondFactor.codeInvalid'),
          }}
          label={t('secondFactor.code')}
          icon="shield-key-outline"
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus={!enrolment}
          selectTextOnFocus
          onSubmitEditing={submit}
        />
        <FailureNotice error={verification.error} />
        <Button
          label={t(`${section}.submit`)}
          isLoading={verification.isPending}
          onPress={submit}
        />
        {!enrolment && (
          <AppText variant="small" color="secondaryText" align="center">
            {t('secondFactor.lostPhone')}
          </AppText>
        )}
      </AuthCard>
    </ScrollScreen>
  );
}
