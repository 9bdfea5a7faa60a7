import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {StaffThread} from '../../../api/inbox';
import {Pill, Touchable, useBottomInset} from '../../../components';
import {getThreadDraftTarget} from '../../../hooks/drafts';
import {useOutbox} from '../../../hooks/outbox';
import {
  type Palette,
  sizes,
  spacing,
  useLayout,
  useThemedStyles,
} from '../../../theme';
import {Composer} from '../../chat/Composer';
import {TemplatePicker} from '../templates/TemplatePicker';

const MODES = [
  {name: 'reply', isNote: false, icon: 'reply', tone: 'info'},
  {name: 'note', isNote: true, icon: 'eye-off-outline', tone: 'warning'},
] as const;

interface ReplyBoxProps {
  thread: StaffThread;
  seenUntil?: string;
  isNote: boolean;
  onChangeIsNote: (isNote: boolean) => void;
}

export function ReplyBox({
  thread,
  seenUntil,
  isNote,
  onChangeIsNote,
}: ReplyBoxProps): ReactElement {
  const {t} = useTranslation('inbox');
  const styles = useThemedStyles(buildStyles);
  const {isLargeText, isNarrow} = useLayout();
  const pillLabels = isLargeText || isNarrow ? 'shortModes' : 'modes';
  const bottomInset = useBottomInset();
  // Extends the background under the home indicator, which the screen keeps clear.
  const insetStyle = {
    marginBottom: -bottomInset,
    paddingBottom: bottomInset + spacing.sm,
  };
  const outbox = useOutbox();
  const {id: threadId, patientId} = thread;
  const name = thread.staff.patientGivenName;
  // Separate drafts, so that switching the mode cannot send a note to the patient.
  const replyTarget = getThreadDraftTarget(threadId, patientId);
  const target = isNote ? {key: `note/${threadId}`, patientId} : replyTarget;

  return (
    <>
      <View style={[styles.toolbar, isLargeText && styles.largeTextToolbar]}>
        <View
          role="radiogroup"
          aria-label={t('reply.modeLabel')}
          style={styles.modes}>
          {MODES.map(mode => {
            const isSelected = mode.isNote === isNote;
            const label = t(`reply.modes.${mode.name}`);
            return (
              <Touchable
                key={mode.name}
                role="radio"
                label={label}
                aria-checked={isSelected}
                onPress={() => onChangeIsNote(mode.isNote)}
                style={styles.mode}>
                <Pill
                  label={t(`reply.${pillLabels}.${mode.name}`)}
                  icon={isSelected && !isLargeText ? mode.icon : undefined}
                  tone={isSelected ? mode.tone : 'neutral'}
                />
              </Touchable>
            );
          })}
        </View>
        <TemplatePicker
          target={replyTarget}
          patientName={name}
          onInserted={() => onChangeIsNote(false)}
        />
      </View>
      <View
        style={[styles.composer, insetStyle, isNote && styles.noteComposer]}>
        <Composer
          key={target.key}
          target={target}
          placeholder={t(
            isNote ? 'reply.notePlaceholder' : 'reply.placeholder',
            {name},
          )}
          onSend={({body, files}) =>
            outbox.enqueue({
              threadId,
              patientId,
              body,
              files,
              isInternal: isNote,
              seenUntil,
            })
          }
        />
      </View>
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.card,
    },
    largeTextToolbar: {gap: 0, paddingHorizontal: spacing.sm},
    modes: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      columnGap: spacing.sm,
    },
    mode: {minHeight: sizes.touchTarget, justifyContent: 'center'},
    composer: {
      paddingHorizontal: spacing.lg,
      paddingTop: spacing.sm,
      backgroundColor: palette.card,
    },
    noteComposer: {backgroundColor: palette.warningFill},
  });
