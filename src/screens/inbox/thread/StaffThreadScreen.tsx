import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Screen, useHasAsidePane} from '../../../components';
import {useThread} from '../../../hooks/threads';
import {type Palette, useThemedStyles} from '../../../theme';
import type {ScreenProps} from '../../../types/routes';
import {PatientSummary} from '../../summary/PatientSummary';
import type {ThreadReference} from '../staffThread';
import {UnsentBanner} from '../UnsentBanner';
import {SummaryButton} from './SummaryButton';
import {ThreadWorkspace} from './ThreadWorkspace';
import {useThreadHeading} from './useThreadHeading';

function ThreadContent({
  navigation,
  route,
}: ScreenProps<'StaffThread'>): ReactElement {
  const {threadId, filter} = route.params;
  const styles = useThemedStyles(buildStyles);
  const hasAsidePane = useHasAsidePane();
  const view = useThread(threadId);
  const heading = useThreadHeading(view);
  const patientId = (view.thread ?? view.newThread)?.patientId;

  function openThread(thread?: ThreadReference): void {
    if (thread) {
      navigation.setParams({threadId: thread.id});
    } else {
      navigation.goBack();
    }
  }

  return (
    <Screen
      {...heading}
      onBack={navigation.goBack}
      actions={
        patientId &&
        !hasAsidePane && <SummaryButton patientId={patientId} color="onBrand" />
      }
      banner={<UnsentBanner currentThreadId={threadId} onOpen={openThread} />}>
      <View style={styles.panes}>
        <ThreadWorkspace view={view} filter={filter} onOpen={openThread} />
        {patientId && hasAsidePane ? (
          <View style={styles.aside}>
            <PatientSummary patientId={patientId} />
          </View>
        ) : null}
      </View>
    </Screen>
  );
}

export function StaffThreadScreen(
  props: ScreenProps<'StaffThread'>,
): ReactElement {
  return <ThreadContent key={props.route.params.threadId} {...props} />;
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    panes: {flex: 1, flexDirection: 'row'},
    aside: {
      width: 320,
      borderLeftWidth: 1,
      borderLeftColor: palette.divider,
      backgroundColor: palette.card,
    },
  });
