import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {TriageQuestionSet} from '../../../api/triage';
import {
  QueryView,
  ScrollScreen,
  SkeletonBlock,
  SkeletonGroup,
} from '../../../components';
import {useQuestionSet} from '../../../hooks/triage';
import {useTriageFlow} from '../../../hooks/useTriageFlow';
import {radii, sizes, spacing} from '../../../theme';
import type {ScreenProps} from '../../../types/routes';
import {EmergencyCallBanner} from '../../emergency/EmergencyCallBanner';
import {EmergencyView} from './EmergencyView';
import {OutcomeView} from './OutcomeView';
import {QuestionView} from './QuestionView';

function QuestionSkeleton(): ReactElement {
  return (
    <SkeletonGroup style={styles.skeleton}>
      <SkeletonBlock width="30%" height={16} />
      <SkeletonBlock width="85%" height={56} />
      {[0, 1, 2, 3].map(index => (
        <SkeletonBlock key={index} height={sizes.control} radius={radii.md} />
      ))}
    </SkeletonGroup>
  );
}

function TriageSteps({
  questionSet,
}: {
  questionSet: TriageQuestionSet;
}): ReactElement | null {
  const flow = useTriageFlow(questionSet);
  if (flow.outcome === 'emergency') {
    return <EmergencyView flow={flow} />;
  }
  if (flow.outcome) {
    return <OutcomeView flow={flow} outcome={flow.outcome} />;
  }
  // The key clears the selection and the scroll position for each question.
  return flow.question ? (
    <QuestionView key={flow.question.id} flow={flow} question={flow.question} />
  ) : null;
}

export function TriageScreen({
  navigation,
}: ScreenProps<'Triage'>): ReactElement {
  const {t} = useTranslation('triage');
  const query = useQuestionSet();
  if (query.data) {
    return <TriageSteps questionSet={query.data} />;
  }
  return (
    <ScrollScreen
      title={t('title')}
      onBack={navigation.goBack}
      banner={<EmergencyCallBanner />}>
      <QueryView query={query} skeleton={<QuestionSkeleton />}>
        {() => null}
      </QueryView>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
});
