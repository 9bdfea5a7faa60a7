import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {QueueStage} from '../../../api/repeats';
import {
  EmptyState,
  PagedList,
  Screen,
  SegmentedControl,
  SplitView,
} from '../../../components';
import {
  useDefaultStage,
  useQueueCounts,
  useRepeatQueue,
} from '../../../hooks/repeatQueue';
import {useLayout} from '../../../theme';
import type {ScreenProps} from '../../../types/routes';
import {QueueRow} from './QueueRow';
import {ReviewPane} from './ReviewPane';

const STAGES: QueueStage[] = ['decide', 'prepare', 'done'];

export function RepeatQueueScreen({
  navigation,
}: ScreenProps<'Repeats'>): ReactElement {
  const {t} = useTranslation('prescriptions');
  const {isWide} = useLayout();
  const [stage, setStage] = useState<QueueStage>(useDefaultStage());
  const [selectedId, setSelectedId] = useState<string>();
  const {query, items} = useRepeatQueue(stage);
  const counts = useQueueCounts();

  function openRequest(requestId: string): void {
    if (isWide) {
      setSelectedId(requestId);
    } else {
      navigation.navigate('RepeatReview', {requestId, stage});
    }
  }

  function changeStage(nextStage: QueueStage): void {
    setStage(nextStage);
    setSelectedId(undefined);
  }

  const filter = (
    <SegmentedControl
      label={t('queue.filter')}
      value={stage}
      onChange={changeStage}
      options={STAGES.map(value => ({
        value,
        label: t(`queue.${value}.label`),
        count: value === 'done' ? undefined : counts?.[`${value}Count`],
      }))}
    />
  );

  return (
    <Screen title={t('queue.title')}>
      <SplitView
        list={
          <PagedList
            query={query}
            items={items}
            toolbar={filter}
            getKey={request => request.id}
            renderItem={request => (
              <QueueRow
                request={request}
                isDone={stage === 'done'}
                isSelected={isWide && request.id === selectedId}
                onPress={() => openRequest(request.id)}
              />
            )}
            empty={
              <EmptyState
                icon="clipboard-check-outline"
                title={t(`queue.${stage}.emptyTitle`)}
                message={t(`queue.${stage}.emptyMessage`)}
              />
            }
          />
        }
        detail={
          selectedId && (
            <ReviewPane
              key={selectedId}
              requestId={selectedId}
              stage={stage}
              onOpen={setSelectedId}
            />
          )
        }
        placeholder={
          items.length > 0 && (
            <EmptyState
              icon="pill"
              title={t('queue.placeholderTitle')}
              message={t('queue.placeholderMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
