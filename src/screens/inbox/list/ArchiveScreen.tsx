import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SEARCH_LENGTH} from '../../../api/inbox';
import {
  EmptyState,
  Screen,
  SearchField,
  SegmentedControl,
} from '../../../components';
import {useInbox, useInboxSearch} from '../../../hooks/inbox';
import {useDebouncedValue} from '../../../hooks/useDebouncedValue';
import type {ScreenProps} from '../../../types/routes';
import {ThreadBrowser} from './ThreadBrowser';

const FILTERS = ['answered', 'closed'] as const;

/** Answered and closed threads, or the search results across all threads. */
export function ArchiveScreen({
  navigation,
  route,
}: ScreenProps<'InboxArchive'>): ReactElement {
  const {t} = useTranslation('inbox');
  const [filter, setFilter] = useState<(typeof FILTERS)[number]>('answered');
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const filteredList = useInbox(filter);
  const searchResults = useInboxSearch(search);
  const listName = search ? 'search' : filter;

  return (
    <Screen title={t('archive.title')} onBack={navigation.goBack}>
      <ThreadBrowser
        list={search ? searchResults : filteredList}
        toolbar={
          <>
            <SearchField
              label={t('archive.search')}
              placeholder={t('archive.searchPlaceholder')}
              value={searchText}
              onChangeText={setSearchText}
              maxLength={MAX_SEARCH_LENGTH}
              autoFocus={route.params.isSearchFocused}
            />
            {!search && (
              <SegmentedControl
                label={t('filterLabel')}
                options={FILTERS.map(value => ({
                  value,
                  label: t(`filters.${value}`),
                }))}
                value={filter}
                onChange={setFilter}
              />
            )}
          </>
        }
        empty={
          <EmptyState
            icon={search ? 'magnify' : 'archive-outline'}
            title={t(`empty.${listName}.title`)}
            message={t(`empty.${listName}.message`)}
          />
        }
      />
    </Screen>
  );
}
