import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StaffThread} from '../../api/inbox';
import {Pill, Touchable} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {sizes, spacing, type Tone} from '../../theme';

export interface ThreadTag {
  label: string;
  tone: Tone;
  triageSessionId?: string;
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
    tags.push({
      label: t('tags.fromTriage'),
      tone: 'warning',
      triageSessionId: staff.triageSessionId,
    });
  }
  tags.push(
    staff.assigneeId === user.id
      ? {label: t('tags.mine'), tone: 'success'}
      : {label: staff.assigneeName ?? t('tags.unassigned'), tone: 'neutral'},
  );
  return tags;
}

interface ThreadTagsProps {
  tags: ThreadTag[];
  /** Makes the triage tag a button. */
  onOpenTriage?: (sessionId: string) => void;
}

export function ThreadTags({
  tags,
  onOpenTriage,
}: ThreadTagsProps): ReactElement {
  const {t} = useTranslation('inbox');
  return (
    <View style={styles.tags}>
      {tags.map(({label, tone, triageSessionId}) =>
        triageSessionId && onOpenTriage ? (
          <Touchable
            key={label}
            label={t('thread.triageAnswers')}
            onPress={() => onOpenTriage(triageSessionId)}
            style={styles.button}>
            <Pill label={label} tone={tone} icon="open-in-new" />
          </Touchable>
        ) : (
          <Pill key={label} label={label} tone={tone} />
        ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
  },
  button: {minHeight: sizes.touchTarget, justifyContent: 'center'},
});
