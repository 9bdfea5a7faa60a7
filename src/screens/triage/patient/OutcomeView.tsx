import {StackActions, useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TriageOutcome} from '../../../api/triage';
import {
  AppText,
  Button,
  Card,
  FocusedHeading,
  IconButton,
  IconTile,
  MenuGroup,
  MenuRow,
  ScrollScreen,
} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import type {TriageFlowState} from '../../../hooks/useTriageFlow';
import {useAccount} from '../../../hooks/useAccount';
import {usePracticeStatus} from '../../../hooks/usePracticeStatus';
import {findComplaintFlow, getFlow} from '../../../services/triagePath';
import {spacing, useLayout} from '../../../theme';
import {CallButton} from '../../emergency/CallButton';
import {EmergencyCallBanner} from '../../emergency/EmergencyCallBanner';
import {OutOfHoursFallback} from '../../emergency/OutOfHoursFallback';
import {AdviceCards} from '../AdviceCards';
import {OUTCOME_STYLES} from '../outcomeStyles';
import {BackToHomeButton} from './BackToHomeButton';
import {SafetyNotes} from './SafetyNotes';
import {SaveFailureNotice} from './SaveFailureNotice';
import {useHandOver} from './useHandOver';
import {useReturnHome} from './useReturnHome';

interface OutcomeViewProps {
  flow: TriageFlowState;
  outcome: Exclude<TriageOutcome, 'emergency'>;
}

function OutcomeCard({
  outcome,
  children,
}: PropsWithChildren<Pick<OutcomeViewProps, 'outcome'>>): ReactElement {
  const {t} = useTranslation('triage');
  const {isLargeText} = useLayout();
  const {practice} = useAccount();
  const {isOutOfHours} = usePracticeStatus(practice);
  const key =
    outcome === 'callPractice' && isOutOfHours ? 'callOutOfHours' : outcome;
  return (
    <Card style={styles.outcomeCard}>
      {!isLargeText && (
        <IconTile {...OUTCOME_STYLES[outcome]} size={80} isRound />
      )}
      <FocusedHeading
        title={t(`outcome.${key}.title`)}
        align="center"
        maxScale={1.5}
      />
      <AppText color="secondaryText" align="center">
        {t(`outcome.${key}.message`, {practice: practice.name})}
      </AppText>
      {children}
    </Card>
  );
}

/** Chat and booking replace this screen, so that finishing there does not lead back to it. */
function MainAction({flow, outcome}: OutcomeViewProps): ReactElement {
  const {t} = useTranslation('triage');
  const {dispatch} = useNavigation();
  const {phoneNumber} = usePracticeStatus(useAccount().practice);
  const {threadParams, bookingParams} = useHandOver(flow);
  switch (outcome) {
    case 'callPractice':
      return <CallButton phoneNumber={phoneNumber} style={styles.callButton} />;
    case 'book':
      return (
        <Button
          icon="calendar-plus"
          label={t('outcome.bookAction')}
          onPress={() =>
            dispatch(StackActions.replace('BookAppointment', bookingParams))
          }
        />
      );
    case 'chat':
      return (
        <Button
          icon="message-text-outline"
          label={t('outcome.chatAction')}
          onPress={() =>
            dispatch(StackActions.replace('NewThread', threadParams))
          }
        />
      );
    case 'selfcare':
      return <BackToHomeButton />;
  }
}

function OtherRoutes({flow, outcome}: OutcomeViewProps): ReactElement {
  const {t} = useTranslation(['triage', 'appointments']);
  const {navigate} = useNavigation();
  const {threadParams, bookingParams} = useHandOver(flow);
  return (
    <MenuGroup
      title={t(
        outcome === 'selfcare'
          ? 'outcome.contactAnyway'
          : 'outcome.otherRoutes',
      )}>
      {outcome !== 'chat' && (
        <MenuRow
          icon="message-text-outline"
          label={t('outcome.chatAction')}
          onPress={() => navigate('NewThread', threadParams)}
        />
      )}
      {outcome !== 'book' && (
        <MenuRow
          icon="calendar-plus"
          label={t('appointments:book')}
          onPress={() => navigate('BookAppointment', bookingParams)}
        />
      )}
      <MenuRow
        icon="phone-outline"
        label={t('outcome.phoneAction')}
        onPress={() => navigate('PracticeInfo')}
      />
    </MenuGroup>
  );
}

export function OutcomeView(props: OutcomeViewProps): ReactElement {
  const {flow, outcome} = props;
  const {t} = useTranslation(['triage', 'common']);
  const localize = useTriageText();
  const returnHome = useReturnHome();
  const {practice} = useAccount();
  const {isLargeText} = useLayout();
  const complaint = findComplaintFlow(flow.path);
  // The advised number must be seen before the fallback. Large text would push it off screen.
  const isActionInCard = outcome === 'callPractice' && !isLargeText;
  return (
    <ScrollScreen
      title={t('title')}
      subtitle={complaint && localize(complaint.title)}
      onBack={flow.undoAnswer}
      actions={
        <IconButton
          label={t('common:actions.close')}
          icon="close"
          color="onBrand"
          onPress={returnHome}
        />
      }
      banner={<EmergencyCallBanner />}
      footer={!isActionInCard && <MainAction {...props} />}>
      <OutcomeCard outcome={outcome}>
        {isActionInCard && <MainAction {...props} />}
      </OutcomeCard>
      <SafetyNotes path={flow.path} />
      <SaveFailureNotice save={flow.save} />
      {outcome === 'selfcare' && <AdviceCards flow={getFlow(flow.path)} />}
      {outcome === 'callPractice' ? (
        <OutOfHoursFallback practice={practice} />
      ) : (
        <OtherRoutes {...props} />
      )}
      <AppText variant="small" color="secondaryText" align="center">
        {t(
          outcome === 'callPractice'
            ? 'outcome.urgentDisclaimer'
            : 'outcome.disclaimer',
        )}
      </AppText>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  outcomeCard: {alignItems: 'center', paddingVertical: spacing.xl},
  callButton: {alignSelf: 'stretch', marginTop: spacing.sm},
});
