import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Thread} from '../../api/threads';
import {
  AppText,
  Card,
  CountBadge,
  type IconName,
  IconTile,
  joinLabels,
  Pill,
} from '../../components';
import {spacing, type Tone, useLayout} from '../../theme';

export type CardStatus = Thread['status'] | 'unsent' | 'failed' | 'draft';

const STATUS_TONES: Record<CardStatus, Tone> = {
  open: 'warning',
  answered: 'success',
  closed: 'neutral',
  unsent: 'neutral',
  failed: 'danger',
  draft: 'info',
};

interface ThreadCardViewProps {
  icon: IconName;
  title: string;
  timestamp?: string;
  preview: string;
  status: CardStatus;
  unreadCount?: number;
  onPress: () => void;
}

export function ThreadCardView({
  icon,
  title,
  timestamp,
  preview,
  status,
  unreadCount = 0,
  onPress,
}: ThreadCardViewProps): ReactElement {
  const {t} = useTranslation('chat');
  const {isLargeText} = useLayout();
  const isUnread = unreadCount > 0;
  const statusLabel = t(`status.${status}`);
  const lineCount = isLargeText ? 3 : 1;
  return (
    <Card
      label={joinLabels(
        title,
        timestamp,
        preview,
        statusLabel,
        isUnread && t('list.unread', {count: unreadCount}),
      )}
      isUnread={isUnread}
      onPress={onPress}
      style={styles.card}>
      {!isLargeText && <IconTile icon={icon} isRound />}
      <View style={styles.content}>
        <View style={!isLargeText && styles.titleRow}>
          <AppText
            variant="bodyStrong"
            numberOfLines={lineCount}
            style={styles.title}>
            {title}
          </AppText>
          <AppText variant="caption" color="secondaryText">
            {timestamp}
          </AppText>
        </View>
        <AppText
          variant="small"
          color={isUnread ? 'text' : 'secondaryText'}
          numberOfLines={lineCount}>
          {preview}
        </AppText>
        <View style={styles.statusRow}>
          <View style={styles.title}>
            <Pill label={statusLabel} tone={STATUS_TONES[status]} />
          </View>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  content: {flex: 1, gap: 2},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  title: {flexShrink: 1},
  statusRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: 6,
  },
});
