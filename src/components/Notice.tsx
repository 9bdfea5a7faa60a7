import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, toneColors, useLayout, usePalette} from '../theme';
import type {Tone} from '../theme';
import {useAnnouncement} from './accessibility';
import {AppText} from './AppText';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {InlineAction} from './InlineAction';
import type {Action} from './InlineAction';

const TONE_ICONS: Record<Tone, IconName> = {
  info: 'information-outline',
  neutral: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  title?: string;
  icon?: IconName;
  action?: Action;
}

/** An inline message. The danger tone is announced when it appears. */
export function Notice({
  message,
  tone = 'info',
  title,
  icon = TONE_ICONS[tone],
  action,
}: NoticeProps): ReactElement {
  const palette = usePalette();
  const {isLargeText} = useLayout();
  const {text, fill} = toneColors[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);
  return (
    <View style={[styles.notice, {backgroundColor: palette[fill]}]}>
      {!isLargeText && <Icon name={icon} size={20} color={text} />}
      <View style={styles.content}>
        <View accessible role={isAlert ? 'alert' : undefined}>
          {title ? (
            <AppText variant="label" color={text}>
              {title}
            </AppText>
          ) : null}
          <AppText variant="small" color={tone === 'info' ? 'text' : text}>
            {message}
          </AppText>
        </View>
        {action && <InlineAction {...action} color={text} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  content: {flex: 1},
});
