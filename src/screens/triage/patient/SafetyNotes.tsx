import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText, SectionCard} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import type {TriagePath} from '../../../services/triagePath';
import {CallButton} from '../../emergency/CallButton';

const CRISIS_LINE_NUMBERS = ['113', '0800-0113'];

/** What the answers add to an outcome: first aid, and the suicide prevention line. */
export function SafetyNotes({path}: {path: TriagePath}): ReactElement {
  const {t} = useTranslation('triage');
  const localize = useTriageText();
  const notes = path.steps.flatMap(step => step.option.note ?? []);
  return (
    <>
      {notes.length > 0 && (
        <SectionCard title={t('outcome.noteTitle')} icon="alert-outline">
          <AppText>{notes.map(localize).join(' ')}</AppText>
        </SectionCard>
      )}
      {path.steps.some(step => step.option.showsCrisisLine) && (
        <SectionCard title={t('crisisLine.title')} icon="hand-heart-outline">
          <AppText>{t('crisisLine.message')}</AppText>
          {CRISIS_LINE_NUMBERS.map(phoneNumber => (
            <CallButton
              key={phoneNumber}
              phoneNumber={phoneNumber}
              variant="outline"
            />
          ))}
        </SectionCard>
      )}
    </>
  );
}
