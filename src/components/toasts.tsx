import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type {ToastConfig, ToastConfigParams} from 'react-native-toast-message';
import {getFailureMessage} from '../i18n';
import {
  buildCardSurface,
  sizes,
  spacing,
  useLayout,
  useThemedStyles,
} from '../theme';
import type {Palette} from '../theme';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {IconTile} from './IconTile';
import {InlineAction} from './InlineAction';

const SUCCESS_DURATION_MS = 3500;
const FAILURE_DURATION_MS = 10000;

/** `isBelowBanner` keeps a Banner beneath the header in view. */
export function showConfirmationToast(
  message: string,
  {isBelowBanner = false} = {},
): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'success',
    text1: message,
    visibilityTime: SUCCESS_DURATION_MS,
    props: {isBelowBanner},
  });
}

/** errorOrMessage is a thrown value or a translated message. */
export function showFailureToast(
  errorOrMessage: unknown,
  onRetry?: () => unknown,
): void {
  const message =
    typeof errorOrMessage === 'string'
      ? errorOrMessage
      : getFailureMessage(errorOrMessage);
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'failure',
    text1: message,
    visibilityTime: FAILURE_DURATION_MS,
    props: {onRetry},
  });
}

type ToastParams = ToastConfigParams<{
  onRetry?: () => unknown;
  isBelowBanner?: boolean;
}>;

function ToastCard({type, text1, props, hide}: ToastParams): ReactElement {
  const {t} = useTranslation();
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const isFailure = type === 'failure';
  const {onRetry, isBelowBanner} = props;
  const bannerOffset = isLargeText
    ? styles.belowLargeBanner
    : styles.belowBanner;
  return (
    <View
      style={[
        styles.card,
        isFailure ? styles.failure : styles.confirmation,
        isBelowBanner && bannerOffset,
      ]}>
      {!isLargeText && (
        <IconTile
          icon={isFailure ? 'alert-circle-outline' : 'check'}
          tone={isFailure ? 'danger' : 'success'}
          size={36}
          isRound
        />
      )}
      <View style={styles.content}>
        <AppText
          role={isFailure ? 'alert' : 'status'}
          variant="label"
          maxScale={1.6}>
          {text1}
        </AppText>
        {onRetry && (
          <InlineAction
            label={t('actions.retry')}
            onPress={() => {
              hide();
              onRetry();
            }}
          />
        )}
      </View>
      {isFailure && (
        <IconButton
          label={t('actions.close')}
          icon="close"
          color="secondaryText"
          onPress={hide}
        />
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted off screen, where screen readers would reach it.
function renderToast(params: ToastParams): ReactElement | null {
  return params.isVisible ? <ToastCard {...params} /> : null;
}

const TOAST_CONFIG: ToastConfig = {success: renderToast, failure: renderToast};

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  // Beneath the header, which names the patient and holds the back button.
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + sizes.header + spacing.md}
    />
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      ...buildCardSurface(palette),
      width: '92%',
      maxWidth: 480,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      padding: spacing.md,
      borderWidth: 2,
      boxShadow: `0 4px 16px ${palette.strongShadow}`,
    },
    confirmation: {borderColor: palette.successText, pointerEvents: 'none'},
    failure: {borderColor: palette.dangerText},
    belowBanner: {marginTop: sizes.touchTarget},
    // With large text the header is taller, and the banner's label can wrap.
    belowLargeBanner: {marginTop: 2 * sizes.touchTarget},
    content: {flex: 1},
  });
