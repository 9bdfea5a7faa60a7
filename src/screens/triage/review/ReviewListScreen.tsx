import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {TriageReviewStatus} from '../../../api/triage';
import {
  EmptyState,
  PagedList,
  Screen,
  SegmentedControl,
  SplitView,
} from '../../../components';
import {useReviewList, useUnreviewedCount} from '../../../hooks/triageReview';
import {useLayout} from '../../../theme';
import type {ScreenProps} from '../../../types/routes';
import {SessionPane} from './SessionPane';
import {SessionRow} from './SessionRow';

export function ReviewListScreen({
  navigation,
}: ScreenProps<'TriageReview'>): ReactElement {
  const {t} = useTranslation('triage');
  const {isWide} = useLayout();
  const [status, setStatus] = useState<TriageReviewStatus>('unreviewed');
  const [selectedId, setSelectedId] = useState<string>();
  const {query, items} = useReviewList(status);
  const unreviewedCount = useUnreviewedCount();
  const isFromQueue = status === 'unreviewed';

  function openSession(sessionId: string): void {
    if (isWide) {
      setSelectedId(sessionId);
    } else {
      navigation.navigate('TriageSession', {sessionId, isFromQueue});
    }
  }

  const list = (
    <PagedList
      query={query}
      items={items}
      getKey={session => session.id}
      renderItem={session => (
        <SessionRow
          session={session}
          isSelected={isWide && session.id === selectedId}
          onPress={() => openSession(session.id)}
        />
      )}
      toolbar={
        <SegmentedControl
          label={t('review.filter')}
          value={status}
          onChange={setStatus}
          options={[
            {
              value: 'unreviewed',
              label: t('review.unreviewed.label'),
              count: unreviewedCount || undefined,
            },
            {value: 'reviewed', label: t('review.reviewed.label')},
          ]}
        />
      }
      empty={
        <EmptyState
          icon="clipboard-check-outline"
          title={t(`review.${status}.emptyTitle`)}
          message={t(`review.${status}.emptyMessage`)}
        />
      }
    />
  );

  return (
    <Screen title={t('review.title')} onBack={navigation.goBack}>
      <SplitView
        list={list}
        detail={
          selectedId && (
            <SessionPane
              key={selectedId}
              sessionId={selectedId}
              onOpen={isFromQueue ? setSelectedId : undefined}
            />
          )
        }
        placeholder={
          items.length > 0 && (
            <EmptyState
              icon="clipboard-pulse-outline"
              title={t('review.placeholderTitle')}
              message={t('review.placeholderMessage')}
            />
          )
        }
      />
    </Screen>
  );
}
