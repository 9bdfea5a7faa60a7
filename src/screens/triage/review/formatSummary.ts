import type {TriageSessionSummary, TriageText} from '../../../api/triage';

/** The complaint and the answer that decided the outcome, such as "Cough: More than three weeks". */
export function formatSummary(
  {complaint, decidingAnswer}: TriageSessionSummary,
  localize: (text: TriageText) => string,
): string {
  return [complaint, decidingAnswer]
    .flatMap(text => (text ? localize(text) : []))
    .join(': ');
}
