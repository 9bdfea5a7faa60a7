import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {sizes, spacing, toneColors, useLayout, usePalette} from '../theme';
import type {Tone} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';
import type {PressHandler} from './Touchable';

interface BannerProps {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress?: PressHandler;
  /** Applies with onPress only. */
  hasChevron?: boolean;
  /** Extends the fill under the home indicator. */
  isAtBottom?: boolean;
}

/** A full-width strip under the header or at the bottom of the screen. */
export function Banner({
  label,
  icon,
  tone = 'info',
  onPress,
  hasChevron = true,
  isAtBottom,
}: BannerProps): ReactElement {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const {text, fill} = toneColors[tone];
  const paddingBottom = isAtBottom ? insets.bottom : 0;
  const content = (
    <>
      <Icon name={icon} size={20} color={text} />
      <AppText variant="label" color={text} maxScale={1.5} style={styles.label}>
        {label}
      </AppText>
    </>
  );
  return (
    <View style={{backgroundColor: palette[fill], paddingBottom}}>
      {onPress ? (
        <Touchable
          label={label}
          onPress={onPress}
          style={[styles.row, styles.pressableRow]}>
          {content}
          {hasChevron && <Icon name="chevron-right" size={20} color={text} />}
        </Touchable>
      ) : (
        <View accessible role="status" aria-live="polite" style={styles.row}>
          {content}
        </View>
      )}
    </View>
  );
}

export function OfflineBanner(): ReactElement {
  const {t} = useTranslation();
  return <Banner label={t('offline')} icon="wifi-off" tone="warning" />;
}

export function EmergencyBanner(props: {
  onPress: PressHandler;
  isAtBottom?: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const {isNarrow} = useLayout();
  return (
    <Banner
      {...props}
      hasChevron={!isNarrow}
      label={t('emergency')}
      icon="phone-alert"
      tone="danger"
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  pressableRow: {minHeight: sizes.touchTarget},
  label: {flex: 1},
});
