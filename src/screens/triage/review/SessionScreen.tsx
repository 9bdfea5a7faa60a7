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
  return (
    <ScreenFrame title={t('session.title')} onBack={navigation.goBack}>
      <SessionPane sessionId={route.params.sessionId} />
    </ScreenFrame>
  );
}
