import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenFrame} from '../../../components';
import type {ScreenProps} from '../../../types/routes';
import {SessionPane} from './SessionPane';

export function SessionScreen({
  navigation,
  route,
}: ScreenProps<'TriageSession'>): ReactElement {
  const {t} = useTranslation('triage');
  const {sessionId, isFromQueue} = route.params;

  function openSession(nextId?: string): void {
    if (nextId) {
      navigation.setParams({sessionId: nextId});
    } else {
      navigation.goBack();
    }
  }

  return (
    <ScreenFrame title={t('session.title')} onBack={navigation.goBack}>
      <SessionPane
        key={sessionId}
        sessionId={sessionId}
        onOpen={isFromQueue ? openSession : undefined}
      />
    </ScreenFrame>
  );
}
