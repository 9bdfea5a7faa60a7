import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  MenuGroup,
  MenuRow,
  QueryView,
  ScreenFrame,
  ScrollBody,
  SplitView,
} from '../../../components';
import {useTriageText} from '../../../hooks/triage';
import {usePublicationStatus} from '../../../hooks/triageReview';
import {useLayout} from '../../../theme';
import type {ScreenProps} from '../../../types/routes';
import {FlowPane} from './FlowPane';
import {PublicationCard} from './PublicationCard';
import {PublishButton} from './PublishButton';

export function QuestionSetScreen({
  navigation,
}: ScreenProps<'TriageQuestionSet'>): ReactElement {
  const {t} = useTranslation('triage');
  const localize = useTriageText();
  const {isWide} = useLayout();
  const query = usePublicationStatus();
  const [selectedFlowId, setSelectedFlowId] = useState<string>();
  const latestSetId = query.data?.latestSet.id;
  const isPublished = query.data?.publication?.questionSetId === latestSetId;

  function openFlow(flowId: string): void {
    if (isWide) {
      setSelectedFlowId(flowId);
    } else {
      navigation.navigate('TriageFlow', {flowId});
    }
  }

  const list = (
    <ScrollBody
      onRefresh={query.refetch}
      footer={
        latestSetId && !isPublished && <PublishButton setId={latestSetId} />
      }>
      <QueryView query={query}>
        {status => (
          <>
            <PublicationCard status={status} isPublished={isPublished} />
            <MenuGroup title={t('questionSet.flows')}>
              {status.latestSet.flows.map(flow => (
                <MenuRow
                  key={flow.id}
                  label={localize(flow.title)}
                  isSelected={isWide && flow.id === selectedFlowId}
                  onPress={() => openFlow(flow.id)}
                />
              ))}
            </MenuGroup>
          </>
        )}
      </QueryView>
    </ScrollBody>
  );

  return (
    <ScreenFrame title={t('questionSet.title')} onBack={navigation.goBack}>
      <SplitView
        list={list}
        detail={
          selectedFlowId && (
            <FlowPane key={selectedFlowId} flowId={selectedFlowId} />
          )
        }
        placeholder={
          query.data && (
            <EmptyState
              icon="file-tree-outline"
              title={t('questionSet.placeholderTitle')}
              message={t('questionSet.placeholderMessage')}
            />
          )
        }
      />
    </ScreenFrame>
  );
}
