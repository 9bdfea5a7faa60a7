import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  EmptyState,
  IconButton,
  Screen,
  SegmentedControl,
} from '../../../components';
import {
  useDefaultFilter,
  useInbox,
  useInboxCounts,
  useNextThread,
} from '../../../hooks/inbox';
import {useAccount} from '../../../hooks/useAccount';
import {useLayout} from '../../../theme';
import type {ScreenProps} from '../../../types/routes';
import type {WaitingFilter} from '../../../types/routes/inbox';
import {ThreadBrowser} from './ThreadBrowser';

const FILTERS: WaitingFilter[] = ['open', 'mine', 'gp'];

export function InboxScreen({navigation}: ScreenProps<'Inbox'>): ReactElement {
  const {t} = useTranslation('inbox');
  const {user, practice} = useAccount();
  const {isWide} = useLayout();
  const [filter, setFilter] = useState(useDefaultFilter());
  const list = useInbox(filter);
  const counts = useInboxCounts();
  const firstThread = useNextThread(filter);

  function openArchive(isSearchFocused: boolean): void {
    navigation.navigate('InboxArchive', {isSearchFocused});
  }

  return (
    <Screen
      title={t('title')}
      subtitle={
        isWide ? `${practice.name} · ${user.displayName}` : user.displayName
      }
      actions={
        <>
          <IconButton
            label={t('newThread.choosePatient')}
            icon="square-edit-outline"
            color="onBrand"
            onPress={() => navigation.navigate('ChooseRecipient')}
          />
          <IconButton
            label={t('archive.open')}
            icon="archive-outline"
            color="onBrand"
            onPress={() => openArchive(false)}
          />
          <IconButton
            label={t('archive.search')}
            icon="magnify"
            color="onBrand"
            onPress={() => openArchive(true)}
          />
        </>
      }>
      <ThreadBrowser
        list={list}
        filter={filter}
        firstThread={firstThread}
        toolbar={
          <SegmentedControl
            label={t('filterLabel')}
            options={FILTERS.map(value => ({
              value,
              label: t(`filters.${value}`),
              count: counts?.[value],
            }))}
            value={filter}
            onChange={setFilter}
          />
        }
        empty={
          <EmptyState
            icon="check-all"
            title={t(`empty.${filter}.title`)}
            message={t(`empty.${filter}.message`)}
            action={
              filter !== 'open' && counts?.open
                ? {label: t('empty.showOpen'), onPress: () => setFilter('open')}
                : undefined
            }
          />
        }
      />
    </Screen>
  );
}
