import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScreenFrame} from '../../../components';
import type {ScreenProps} from '../../../types/routes';
import {FlowPane} from './FlowPane';

export function FlowScreen({
  navigation,
  route,
}: ScreenProps<'TriageFlow'>): ReactElement {
  const {t} = useTranslation('triage');
  return (
    <ScreenFrame title={t('questionSet.title')} onBack={navigation.goBack}>
      <FlowPane flowId={route.params.flowId} />
    </ScreenFrame>
  );
}
