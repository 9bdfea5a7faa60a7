import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, type ButtonVariant} from '../../components';
import {spacing} from '../../theme';
import {CallButton} from './CallButton';

interface CallOptionProps {
  title: string;
  message: string;
  phoneNumber: string;
  variant: ButtonVariant;
}

export function CallOption({
  title,
  message,
  phoneNumber,
  variant,
}: CallOptionProps): ReactElement {
  return (
    <View style={styles.option}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <AppText color="secondaryText">{message}</AppText>
      <CallButton
        phoneNumber={phoneNumber}
        variant={variant}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  option: {gap: spacing.xs},
  button: {marginVertical: spacing.sm},
});
