import type {TriageOutcome} from '../../api/triage';
import type {IconName} from '../../components';
import type {Tone} from '../../theme';

export const OUTCOME_STYLES: Record<
  TriageOutcome,
  {icon: IconName; tone: Tone}
> = {
  selfcare: {icon: 'home-heart', tone: 'success'},
  chat: {icon: 'message-text-outline', tone: 'info'},
  book: {icon: 'calendar-check-outline', tone: 'info'},
  callPractice: {icon: 'phone-in-talk-outline', tone: 'warning'},
  emergency: {icon: 'phone-alert', tone: 'danger'},
};

export function isUrgentOutcome(
  outcome: TriageOutcome,
): outcome is 'callPractice' | 'emergency' {
  return outcome === 'callPractice' || outcome === 'emergency';
}
