import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import type {StaffThread} from '../../../api/inbox';
import {Banner, Button} from '../../../components';
import {useToggleAssignment} from '../../../hooks/inboxActions';
import {useAccount} from '../../../hooks/useAccount';
import {
  type Palette,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../../theme';
import {ThreadTags} from '../ThreadTags';
import {useThreadTags} from '../useThreadTags';

/** With less window above the keyboard, the toolbar leaves no room for the messages. */
const MIN_HEIGHT_ABOVE_KEYBOARD = 640;

export type ThreadDialog = 'forward' | 'close';

interface ThreadToolbarProps {
  thread: StaffThread;
  onOpenDialog: (dialog: ThreadDialog) => void;
}

function StatusAndActions({
  thread,
  onOpenDialog,
}: ThreadToolbarProps): ReactElement {
  const {t} = useTranslation('inbox');
  const styles = useThemedStyles(buildStyles);
  const navigation = useNavigation();
  const {user} = useAccount();
  const {isWide} = useLayout();
  const tags = useThreadTags(thread);
  const assignment = useToggleAssignment();
  const {assigneeId} = thread.staff;
  const claimAction = assigneeId ? 'takeOver' : 'claim';
  const assignmentAction = assigneeId === user.id ? 'release' : claimAction;
  const buttonProps = {
    variant: 'outline',
    isCompact: true,
    // Yoga gives a row with growing children the full width, so it could not share a line.
    style: !isWide && styles.button,
  } as const;

  return (
    <View style={styles.toolbar}>
      <View style={styles.status}>
        <ThreadTags
          tags={tags}
          onOpenTriage={sessionId =>
            navigation.navigate('TriageSession', {sessionId})
          }
        />
      </View>
      {thread.status !== 'closed' && (
        <View style={styles.buttons}>
          <Button
            {...buttonProps}
            label={t(`thread.${assignmentAction}`)}
            isLoading={assignment.isPending}
            onPress={() => assignment.mutate(thread)}
          />
          <Button
            {...buttonProps}
            label={t('thread.forward')}
            onPress={() => onOpenDialog('forward')}
          />
          <Button
            {...buttonProps}
            label={t('thread.close')}
            onPress={() => onOpenDialog('close')}
          />
        </View>
      )}
    </View>
  );
}

/** Leaves room for the messages: it collapses with large text, and hides for a tall keyboard. */
export function ThreadToolbar(props: ThreadToolbarProps): ReactElement | null {
  const {t} = useTranslation('inbox');
  const {isLargeText} = useLayout();
  const {height} = useWindowDimensions();
  const isKeyboardTall = useKeyboardState(
    keyboard =>
      keyboard.isVisible &&
      height - keyboard.height < MIN_HEIGHT_ABOVE_KEYBOARD,
  );
  const [isExpanded, setIsExpanded] = useState(false);
  if (isKeyboardTall) {
    return null;
  }
  return (
    <>
      {isLargeText && (
        <Banner
          icon="dots-horizontal"
          label={t(isExpanded ? 'thread.hideActions' : 'thread.showActions')}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {(isExpanded || !isLargeText) && <StatusAndActions {...props} />}
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      borderBottomWidth: 1,
      borderBottomColor: palette.divider,
      backgroundColor: palette.card,
    },
    // Takes the spare width when both fit on one line.
    status: {flexGrow: 100, maxWidth: '100%'},
    buttons: {
      flexGrow: 1,
      maxWidth: '100%',
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: spacing.sm,
    },
    button: {flexGrow: 1},
  });
