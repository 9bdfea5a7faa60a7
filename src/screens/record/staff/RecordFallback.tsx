import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ListSkeleton,
  type QueryState,
  QueryView,
  ScreenFrame,
  ScrollBody,
} from '../../../components';

/** Shown while the record loads, has failed to load, or lacks the requested item. */
export function RecordFallbackBody({
  query,
  onBack,
}: {
  query: QueryState;
  onBack: () => void;
}): ReactElement {
  const {t} = useTranslation(['record', 'common']);
  return (
    <ScrollBody>
      <QueryView query={query}>
        {() =>
          query.fetchStatus === 'fetching' ? (
            <ListSkeleton />
          ) : (
            <EmptyState
              icon="file-remove-outline"
              title={t('staff.missingTitle')}
              message={t('staff.missingMessage')}
              action={{
                label: t('common:actions.back'),
                onPress: onBack,
              }}
            />
          )
        }
      </QueryView>
    </ScrollBody>
  );
}

export function RecordFallback({query}: {query: QueryState}): ReactElement {
  const {t} = useTranslation('record');
  const {goBack} = useNavigation();
  return (
    <ScreenFrame title={t('title')} onBack={goBack}>
      <RecordFallbackBody query={query} onBack={goBack} />
    </ScreenFrame>
  );
}
