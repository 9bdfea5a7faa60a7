import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  AppText,
  Icon,
  type IconName,
  showFailureToast,
  Touchable,
} from '../../components';
import type {CallSession} from '../../services/call/CallSession';
import type {LocalMediaState} from '../../services/call/callState';
import {
  type ColorName,
  type Palette,
  radii,
  spacing,
  useLayout,
  usePalette,
  useThemedStyles,
} from '../../theme';

const CONTROL_SIZE = 56;
const PANEL_MAX_WIDTH = 520;

const CONTROL_COLORS = {
  default: {fill: 'callControl', icon: 'onBrand'},
  off: {fill: 'onBrand', icon: 'callPage'},
  hangUp: {fill: 'callHangUp', icon: 'onBrand'},
} as const satisfies Record<string, Record<string, ColorName>>;

interface ControlProps {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  variant?: keyof typeof CONTROL_COLORS;
  onPress: () => unknown;
}

function Control({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'default',
  onPress,
}: ControlProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const palette = usePalette();
  // Neighbouring labels would run together on one line.
  const {isLargeText} = useLayout();
  const colors = CONTROL_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      style={styles.control}>
      <View style={[styles.circle, {backgroundColor: palette[colors.fill]}]}>
        <Icon name={icon} size={28} color={colors.icon} />
      </View>
      <AppText variant="caption" color="onBrand" align="center" maxScale={1.25}>
        {isLargeText ? label.replace(' ', '\n') : label}
      </AppText>
    </Touchable>
  );
}

interface CallControlsProps {
  session: CallSession;
  /** Null until the camera has started, when only hanging up is possible. */
  local: LocalMediaState | null;
}

export function CallControls({
  session,
  local,
}: CallControlsProps): ReactElement {
  const {t} = useTranslation('video', {keyPrefix: 'controls'});
  const styles = useThemedStyles(buildStyles);
  const {bottom} = useSafeAreaInsets();

  async function switchCamera(): Promise<void> {
    if (local?.isCameraOn) {
      await session
        .switchCamera()
        .catch(() => showFailureToast(t('switchFailed')));
    } else {
      showFailureToast(t('switchNeedsCamera'));
    }
  }

  return (
    <View style={[styles.panel, {paddingBottom: bottom + spacing.lg}]}>
      {local && (
        <>
          <Control
            label={t(local.isMicrophoneOn ? 'mute' : 'unmute')}
            icon={local.isMicrophoneOn ? 'microphone' : 'microphone-off'}
            variant={local.isMicrophoneOn ? 'default' : 'off'}
            onPress={session.toggleMicrophone}
          />
          <Control
            label={t(local.isCameraOn ? 'cameraOff' : 'cameraOn')}
            icon={local.isCameraOn ? 'video' : 'video-off'}
            variant={local.isCameraOn ? 'default' : 'off'}
            onPress={session.toggleCamera}
          />
          <Control
            label={t('switch')}
            accessibilityLabel={t('switchCamera')}
            icon="camera-flip-outline"
            onPress={switchCamera}
          />
        </>
      )}
      <Control
        label={t('hangUp')}
        icon="phone-hangup"
        variant="hangUp"
        onPress={session.hangUp}
      />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    panel: {
      width: '100%',
      maxWidth: PANEL_MAX_WIDTH,
      alignSelf: 'center',
      flexDirection: 'row',
      paddingTop: spacing.lg,
      paddingHorizontal: spacing.xs,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: palette.callPanel,
    },
    control: {flex: 1, alignItems: 'center', gap: spacing.sm},
    circle: {
      width: CONTROL_SIZE,
      height: CONTROL_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
    },
  });
