import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TriageQuestionSet} from '../../../api/triage';
import {
  AppText,
  Card,
  QueryView,
  ScrollBody,
  SectionHeading,
} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import {usePublicationStatus} from '../../../hooks/triageReview';
import {getById} from '../../../services/triagePath';
import {AdviceCards} from '../AdviceCards';
import {OutcomePill} from '../OutcomePill';
import {QuestionCard} from './QuestionCard';

interface FlowContentProps {
  questionSet: TriageQuestionSet;
  flowId: string;
}

function FlowContent({questionSet, flowId}: FlowContentProps): ReactElement {
  const {t} = useTranslation('triage');
  const localize = useTriageText();
  const flow = getById(questionSet.flows, flowId);
  return (
    <>
      <Card>
        <AppText role="heading" variant="title">
          {localize(flow.title)}
        </AppText>
        {flow.minimumOutcome && (
          <>
            <AppText variant="small" color="secondaryText">
              {t('questionSet.minimumOutcome')}
            </AppText>
            <OutcomePill outcome={flow.minimumOutcome} />
          </>
        )}
      </Card>
      {flow.questionIds.map(id => (
        <QuestionCard
          key={id}
          question={getById(questionSet.questions, id)}
          flows={questionSet.flows}
        />
      ))}
      {flow.advice.length > 0 && (
        <>
          <SectionHeading title={t('questionSet.advice')} />
          <AdviceCards flow={flow} />
        </>
      )}
    </>
  );
}

/** Every question, answer and piece of advice of one flow, for a GP to read. */
export function FlowPane({flowId}: {flowId: string}): ReactElement {
  return (
    <ScrollBody>
      <QueryView query={usePublicationStatus()}>
        {({latestSet}) => (
          <FlowContent questionSet={latestSet} flowId={flowId} />
        )}
      </QueryView>
    </ScrollBody>
  );
}
