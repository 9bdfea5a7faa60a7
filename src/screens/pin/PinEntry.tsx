import {type ReactElement, type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppText,
  BrandMark,
  FocusedHeading,
  useAnnouncement,
} from '../../components';
import {
  type Palette,
  radii,
  readableColumn,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../theme';
import {PIN_LENGTH} from '../../utils/pin';
import {Keypad} from './Keypad';
import {PinDots} from './PinDots';

/** Below this window height the round keys and the brand mark do not fit without scrolling. */
const REGULAR_MIN_HEIGHT = 780;

/** Resolves to the reason that the PIN is rejected, in the user's words, or to null. */
export type PinHandler = (pin: string) => Promise<string | null>;

export interface PinEntryFrame {
  /** Set under a header, which takes over the top inset and replaces the brand mark. */
  hasHeader?: boolean;
  footer?: ReactNode;
}

interface PinEntryProps extends PinEntryFrame {
  title: string;
  hint?: string;
  onComplete: PinHandler;
}

/** Collects PIN_LENGTH digits and submits them with the last one. */
export function PinEntry({
  title,
  hint,
  hasHeader,
  footer,
  onComplete,
}: PinEntryProps): ReactElement {
  const {t} = useTranslation('pin');
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const {isLargeText} = useLayout();
  const isCompact = useWindowDimensions().height < REGULAR_MIN_HEIGHT;
  const [digits, setDigits] = useState('');
  const [error, setError] = useState<string | null>(null);
  const [rejectionCount, setRejectionCount] = useState(0);
  const isSubmitting = digits.length === PIN_LENGTH;
  useAnnouncement(error ?? undefined);

  async function submitPin(pin: string): Promise<void> {
    setError(null);
    const rejection = await onComplete(pin).catch(() => t('storageFailed'));
    setDigits('');
    setError(rejection);
    setRejectionCount(count => (rejection ? count + 1 : count));
  }

  function appendDigit(digit: string): void {
    if (isSubmitting) {
      return;
    }
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length === PIN_LENGTH) {
      void submitPin(pin);
    }
  }

  return (
    <ScrollView
      style={styles.page}
      contentContainerStyle={styles.content}
      bounces={false}>
      <View style={[styles.prompt, !hasHeader && {marginTop: insets.top}]}>
        {!hasHeader && !(isCompact && isLargeText) && (
          <BrandMark size={isCompact ? 40 : 56} />
        )}
        <FocusedHeading title={title} color="onBrand" align="center" />
        <PinDots digitCount={digits.length} rejectionCount={rejectionCount} />
        {/* The space reserves a line, so that the keys do not move when an error appears. */}
        <AppText
          role={error ? 'alert' : undefined}
          color="onBrand"
          align="center"
          maxScale={1.5}>
          {error ?? hint ?? ' '}
        </AppText>
      </View>
      <View
        style={[
          styles.panel,
          isCompact && styles.compactPanel,
          {paddingBottom: insets.bottom + (footer ? spacing.xs : spacing.xl)},
        ]}>
        <Keypad
          isCompact={isCompact}
          onDigit={appendDigit}
          onDelete={() => !isSubmitting && setDigits(digits.slice(0, -1))}
        />
        {footer}
      </View>
    </ScrollView>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: palette.brandPage},
    content: {flexGrow: 1, ...readableColumn},
    prompt: {
      flexGrow: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.md,
      padding: spacing.lg,
    },
    panel: {
      gap: spacing.xs,
      paddingTop: spacing.xl,
      paddingHorizontal: spacing.lg,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: palette.card,
    },
    compactPanel: {paddingTop: spacing.lg},
  });
