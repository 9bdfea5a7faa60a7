import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, ListScreen} from '../../components';
import {getNewThreadDraftTarget, useHasDraft} from '../../hooks/drafts';
import {useThreadList} from '../../hooks/threadList';
import {useActivePatient} from '../../hooks/useActivePatient';
import type {ScreenProps} from '../../types/routes';
import {NewThreadDraftCard, ThreadCard} from './ThreadCard';

export function ThreadListScreen({
  navigation,
}: ScreenProps<'Chat'>): ReactElement {
  const {t} = useTranslation('chat');
  const {query, items} = useThreadList();
  const hasDraft = useHasDraft(getNewThreadDraftTarget(useActivePatient().id));
  const newMessage = {
    label: t('list.newMessage'),
    onPress: () => navigation.navigate('NewThread'),
  };
  return (
    <ListScreen
      title={t('title')}
      query={query}
      items={items}
      getKey={item => item.threadId}
      renderItem={item => <ThreadCard {...item} />}
      header={hasDraft && <NewThreadDraftCard />}
      errorTitle={t('list.loadFailed')}
      empty={
        <EmptyState
          icon="chat-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={newMessage}
        />
      }
      floatingButton={{...newMessage, icon: 'pencil-outline'}}
    />
  );
}
