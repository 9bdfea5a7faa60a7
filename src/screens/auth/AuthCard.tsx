import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Card} from '../../components';
import {radii, spacing, useLayout} from '../../theme';

const MAX_WIDTH = 440;

interface AuthCardProps {
  title: string;
  message?: string;
}

export function AuthCard({
  title,
  message,
  children,
}: PropsWithChildren<AuthCardProps>): ReactElement {
  const {isLargeText} = useLayout();
  return (
    <Card style={[styles.card, isLargeText && styles.compactCard]}>
      <View style={styles.texts}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {message ? <AppText color="secondaryText">{message}</AppText> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    gap: spacing.md,
    padding: spacing.lg + spacing.xs,
    borderRadius: radii.xl,
  },
  compactCard: {paddingHorizontal: spacing.md},
  texts: {gap: spacing.xs},
});
