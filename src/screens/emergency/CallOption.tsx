import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, type ButtonVariant} from '../../components';
import {spacing, useLayout} from '../../theme';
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
  // In large text the explanation would push the button off a small screen, so it comes last.
  const {isLargeText} = useLayout();
  const explanation = <AppText color="secondaryText">{message}</AppText>;
  return (
    <View style={styles.option}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      {!isLargeText && explanation}
      <CallButton
        phoneNumber={phoneNumber}
        variant={variant}
        style={styles.button}
      />
      {isLargeText && explanation}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {gap: spacing.xs},
  button: {marginVertical: spacing.sm},
});
