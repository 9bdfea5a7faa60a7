import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StaffThread} from '../../api/inbox';
import {Pill} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {spacing, type Tone} from '../../theme';

export interface ThreadTag {
  label: string;
  tone: Tone;
}

export function useThreadTags(thread: StaffThread): ThreadTag[] {
  const {t} = useTranslation('inbox');
  const {user} = useAccount();
  const {status, staff} = thread;
  if (status === 'closed') {
    return [{label: t('tags.closed'), tone: 'neutral'}];
  }
  const tags: ThreadTag[] = [];
  if (!staff.waitingSince) {
    tags.push(
      thread.unreadForPatient > 0
        ? {label: t('tags.unread'), tone: 'warning'}
        : {label: t('tags.read'), tone: 'info'},
    );
  } else if (thread.recipientRole === 'gp') {
    tags.push({
      label: t(staff.forwardedById ? 'tags.forwardedToGp' : 'tags.forGp'),
      tone: 'info',
    });
  } else if (staff.forwardedById) {
    tags.push({label: t('tags.forwarded'), tone: 'info'});
  }
  if (staff.triageSessionId) {
    tags.push({label: t('tags.fromTriage'), tone: 'warning'});
  }
  tags.push(
    staff.assigneeId === user.id
      ? {label: t('tags.mine'), tone: 'success'}
      : {label: staff.assigneeName ?? t('tags.unassigned'), tone: 'neutral'},
  );
  return tags;
}

export function ThreadTags({tags}: {tags: ThreadTag[]}): ReactElement {
  return (
    <View style={styles.tags}>
      {tags.map(tag => (
        <Pill key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
});
