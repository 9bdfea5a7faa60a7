import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, useHasAsidePane} from '../../../components';
import {useThread} from '../../../hooks/threads';
import {type Palette, spacing, useThemedStyles} from '../../../theme';
import type {WaitingFilter} from '../../../types/routes/inbox';
import type {ThreadReference} from '../staffThread';
import {SummaryButton} from './SummaryButton';
import {ThreadWorkspace} from './ThreadWorkspace';
import {useThreadHeading} from './useThreadHeading';

interface ThreadPaneProps {
  reference: ThreadReference;
  filter?: WaitingFilter;
  /** Called without a thread to clear the selection. */
  onOpen: (thread?: ThreadReference) => void;
}

/** The middle pane on a tablet. */
export function ThreadPane({
  reference,
  filter,
  onOpen,
}: ThreadPaneProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const hasAsidePane = useHasAsidePane();
  const view = useThread(reference.id);
  const {title, subtitle} = useThreadHeading(view);
  return (
    <>
      <View style={styles.heading}>
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant="heading"
            maxScale={1.4}
            numberOfLines={2}>
            {title}
          </AppText>
          <AppText
            variant="small"
            color="secondaryText"
            maxScale={1.4}
            numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
        {!hasAsidePane && (
          <SummaryButton patientId={reference.patientId} color="accentText" />
        )}
      </View>
      <ThreadWorkspace view={view} filter={filter} onOpen={onOpen} />
    </>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
      backgroundColor: palette.card,
    },
    titles: {flex: 1},
  });
