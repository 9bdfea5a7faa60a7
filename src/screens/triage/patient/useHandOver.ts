import {useTranslation} from 'react-i18next';
import {useTriageText} from '../../../hooks/triage';
import type {TriageFlowState} from '../../../hooks/useTriageFlow';
import {findComplaintFlow} from '../../../services/triagePath';
import type {RouteParams} from '../../../types/routes';

interface HandOver {
  threadParams: RouteParams['NewThread'];
  bookingParams: RouteParams['BookAppointment'];
}

/** Turns a complete path into the prefilled input of a new thread and of a booking. */
export function useHandOver({path, save}: TriageFlowState): HandOver {
  const {t} = useTranslation('triage');
  const localize = useTriageText();
  const complaint = findComplaintFlow(path);
  const subject = complaint && localize(complaint.title);
  const triageSessionId = save.isError ? undefined : save.variables?.id;
  const answerLines = path.steps.map(
    ({question, option}) =>
      `• ${localize(question.text)} ${localize(option.text)}`,
  );
  const findings = path.steps
    .filter(({option}) => option.outcome)
    .map(({option}) => localize(option.text));
  return {
    threadParams: {
      subject,
      body: [t('handOver.introduction'), ...answerLines].join('\n'),
      recipientRole: 'assistant',
      triageSessionId,
    },
    bookingParams: {
      // Without a complaint, the answers hold no reason and the patient writes one.
      reason: subject && [subject, ...findings.slice(-1)].join(': '),
      triageSessionId,
    },
  };
}
