import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useLayout} from '../theme';
import {useAnnouncement} from './accessibility';
import {AppText} from './AppText';
import {Icon} from './Icon';

export interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

interface FieldFrameProps extends FieldTexts {
  isLabelHidden?: boolean;
  counter?: string;
  children: ReactNode;
}

/** Places label above a control, and hint or an announced error below it. */
export function FieldFrame({
  label,
  hint,
  error,
  isLabelHidden,
  counter,
  children,
}: FieldFrameProps): ReactElement {
  useAnnouncement(error && `${label}: ${error}`);
  const {isLargeText} = useLayout();
  const message = error || hint;
  return (
    <View style={styles.frame}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      {children}
      {message || counter ? (
        <View style={!isLargeText && styles.footer}>
          {error && !isLargeText ? (
            <Icon name="alert-circle-outline" size={20} color="dangerText" />
          ) : null}
          <AppText
            role={error ? 'alert' : undefined}
            variant="small"
            color={error ? 'dangerText' : 'secondaryText'}
            style={!isLargeText && styles.message}>
            {message}
          </AppText>
          {counter ? (
            <AppText variant="small" color="secondaryText" align="right">
              {counter}
            </AppText>
          ) : null}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 6},
  footer: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs},
  message: {flex: 1},
});
