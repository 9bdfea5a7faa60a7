import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffEntry} from '../../../api/record';
import {
  AppText,
  Button,
  Card,
  ListSkeleton,
  QueryView,
  SectionHeading,
} from '../../../components';
import {useEntryRevisions} from '../../../hooks/staffRecord';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {EntryContentView} from '../EntryContentView';

export function RevisionList({entry}: {entry: StaffEntry}): ReactElement {
  const {t} = useTranslation('record');
  const {formatDateTime} = useDateFormatter();
  const {query, items, loadMore} = useEntryRevisions(entry);
  return (
    <>
      <SectionHeading title={t('staff.revisions')} />
      <QueryView query={query} skeleton={<ListSkeleton rowCount={1} />}>
        {() =>
          items.map(revision => (
            <Card key={revision.id}>
              <EntryContentView kind={entry.kind} entry={revision} />
              {revision.publishedAt && revision.publishedByName && (
                <AppText variant="small" color="secondaryText">
                  {t('staff.publishedBy', {
                    name: revision.publishedByName,
                    time: formatDateTime(revision.publishedAt),
                  })}
                </AppText>
              )}
            </Card>
          ))
        }
      </QueryView>
      {query.hasNextPage && (
        <Button
          label={t('staff.moreRevisions')}
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={loadMore}
        />
      )}
    </>
  );
}
