import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TriageOutcome} from '../../api/triage';
import {Pill} from '../../components';
import {OUTCOME_STYLES} from './outcomeStyles';

export function OutcomePill({outcome}: {outcome: TriageOutcome}): ReactElement {
  const {t} = useTranslation('triage');
  return <Pill label={t(`levels.${outcome}`)} {...OUTCOME_STYLES[outcome]} />;
}
