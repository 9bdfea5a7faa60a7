import {type ReactElement, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {PasswordCredentials} from '../../api/security';
import {
  AppText,
  BrandMark,
  Button,
  FailureNotice,
  FormTextField,
  ScrollScreen,
} from '../../components';
import {useSignIn} from '../../hooks/signIn';
import {spacing, useLayout} from '../../theme';
import type {ScreenProps} from '../../types/routes';
import {EmergencyCallLayout} from '../emergency/EmergencyCallLayout';
import {SignOutNotice} from '../pin/SignOutNotice';
import {AuthCard} from './AuthCard';
import {ForgotPasswordSheet} from './ForgotPasswordSheet';

export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation(['auth', 'common']);
  const {isLargeText} = useLayout();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const {control, handleSubmit, resetField, setFocus} =
    useForm<PasswordCredentials>({
      defaultValues: {username: '', password: ''},
    });
  const signIn = useSignIn();

  const submit = handleSubmit(credentials => {
    if (signIn.isPending) {
      return;
    }
    signIn.mutate(credentials, {
      onSuccess: challenge => {
        if (challenge) {
          resetField('password');
          navigation.navigate('SecondFactor', challenge);
        }
      },
    });
  });

  function openActivation(): void {
    setIsHelpVisible(false);
    navigation.navigate('Activation');
  }

  return (
    <EmergencyCallLayout>
      <ScrollScreen background="brand" isCentered>
        <View accessible style={styles.brand}>
          {!isLargeText && <BrandMark />}
          <AppText variant="hero" color="onBrand" style={styles.name}>
            {t('common:appName')}
          </AppText>
          <AppText color="onBrand" align="center" maxScale={1.3}>
            {t('common:tagline')}
          </AppText>
        </View>
        <AuthCard title={t('signIn')}>
          <SignOutNotice />
          <FormTextField
            control={control}
            name="username"
            rules={{required: true}}
            label={t('username')}
            icon="account-outline"
            shrinksToFit
            autoComplete="username"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={64}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus('password')}
          />
          <FormTextField
            control={control}
            name="password"
            rules={{required: true}}
            label={t('password')}
            icon="lock-outline"
            autoComplete="current-password"
            isPassword
            enterKeyHint="go"
            onSubmitEditing={submit}
          />
          <FailureNotice error={signIn.error} />
          <Button
            label={t('signIn')}
            isLoading={signIn.isPending}
            onPress={submit}
          />
          <Button
            label={t('haveCode')}
            variant="outline"
            onPress={openActivation}
          />
          <Button
            label={t('forgot.title')}
            variant="text"
            isCompact
            onPress={() => setIsHelpVisible(true)}
            style={styles.help}
          />
        </AuthCard>
      </ScrollScreen>
      <ForgotPasswordSheet
        isVisible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
        onEnterCode={openActivation}
      />
    </EmergencyCallLayout>
  );
}

const styles = StyleSheet.create({
  brand: {alignItems: 'center', paddingBottom: spacing.sm},
  name: {marginTop: spacing.sm},
  help: {marginTop: -spacing.xs, marginBottom: -spacing.md},
});
