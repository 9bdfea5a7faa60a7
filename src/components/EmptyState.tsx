import {useContext} from 'react';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {buildCardSurface, spacing, useLayout, useThemedStyles} from '../theme';
import type {Palette, Tone} from '../theme';
import {AppText} from './AppText';
import {Button} from './Button';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import type {Action} from './InlineAction';
import {BackgroundContext} from './screenContext';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  action?: Action;
  tone?: Tone;
}

/** Centred in the space that is left. On a brand background it sits on a card. */
export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
}: EmptyStateProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const isOnBrand = useContext(BackgroundContext) === 'brand';
  return (
    <View style={styles.container}>
      <View
        style={[
          styles.content,
          isLargeText && styles.largeText,
          isOnBrand && styles.card,
        ]}>
        {!isLargeText && (
          <IconTile icon={icon} tone={tone} size={120} isRound />
        )}
        <View style={styles.texts}>
          <AppText role="heading" variant="title" align="center">
            {title}
          </AppText>
          {message ? (
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <Button {...action} style={styles.action} />}
      </View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    container: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
    content: {
      width: '100%',
      maxWidth: 440,
      alignItems: 'center',
      gap: spacing.lg,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xl,
    },
    largeText: {paddingHorizontal: 0, paddingVertical: spacing.lg},
    card: {...buildCardSurface(palette), paddingHorizontal: spacing.lg},
    texts: {alignSelf: 'stretch', gap: spacing.sm},
    action: {minWidth: 160},
  });
