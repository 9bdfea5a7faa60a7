import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  ListSkeleton,
  type QueryState,
  QueryView,
  ScrollScreen,
} from '../../../components';

/** The screen while the record loads, has failed to load, or lacks the requested item. */
export function RecordFallback({query}: {query: QueryState}): ReactElement {
  const {t} = useTranslation(['record', 'common']);
  const navigation = useNavigation();
  return (
    <ScrollScreen title={t('title')} onBack={navigation.goBack}>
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
                onPress: navigation.goBack,
              }}
            />
          )
        }
      </QueryView>
    </ScrollScreen>
  );
}
