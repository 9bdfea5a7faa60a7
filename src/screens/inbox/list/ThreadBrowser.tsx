import {useNavigation} from '@react-navigation/native';
import {type ReactElement, type ReactNode, useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffThread} from '../../../api/inbox';
import {
  EmptyState,
  PagedList,
  type PagedListProps,
  SplitView,
} from '../../../components';
import {useLayout} from '../../../theme';
import type {WaitingFilter} from '../../../types/routes/inbox';
import {PatientSummary} from '../../summary/PatientSummary';
import type {ThreadReference} from '../staffThread';
import {ThreadPane} from '../thread/ThreadPane';
import {UnsentBanner} from '../UnsentBanner';
import {InboxRow} from './InboxRow';
import {InboxSkeleton} from './InboxSkeleton';

interface ThreadBrowserProps {
  list: Pick<PagedListProps<StaffThread>, 'query' | 'items'>;
  toolbar: ReactNode;
  empty: ReactNode;
  /** The waiting list that is shown, if any, and the thread to start with. */
  filter?: WaitingFilter;
  firstThread?: StaffThread;
}

/** A list of threads. On a tablet the selected thread and its patient appear beside it. */
export function ThreadBrowser({
  list,
  toolbar,
  empty,
  filter,
  firstThread,
}: ThreadBrowserProps): ReactElement {
  const {t} = useTranslation('inbox');
  const navigation = useNavigation();
  const {isWide} = useLayout();
  const [selection, setSelection] = useState<ThreadReference>();
  const selected = isWide ? selection : undefined;
  const openThread = useCallback(
    (thread: ThreadReference) =>
      isWide
        ? setSelection(thread)
        : navigation.navigate('StaffThread', {threadId: thread.id, filter}),
    [isWide, navigation, filter],
  );

  return (
    <>
      <UnsentBanner currentThreadId={selected?.id} onOpen={openThread} />
      <SplitView
        list={
          <PagedList
            query={list.query}
            items={list.items}
            toolbar={toolbar}
            empty={empty}
            skeleton={<InboxSkeleton />}
            errorTitle={t('loadFailed')}
            getKey={thread => thread.id}
            renderItem={thread => (
              <InboxRow
                thread={thread}
                isSelected={thread.id === selected?.id}
                onOpen={openThread}
              />
            )}
          />
        }
        detail={
          selected && (
            <ThreadPane
              key={selected.id}
              reference={selected}
              filter={filter}
              onOpen={setSelection}
            />
          )
        }
        aside={
          selected && (
            <PatientSummary
              key={selected.patientId}
              patientId={selected.patientId}
            />
          )
        }
        placeholder={
          list.items.length > 0 && (
            <EmptyState
              icon="forum-outline"
              title={t('placeholder.title')}
              message={t('placeholder.message')}
              action={
                firstThread && {
                  label: t('placeholder.start'),
                  onPress: () => openThread(firstThread),
                }
              }
            />
          )
        }
      />
    </>
  );
}
