import {type QueryClient, useQueryClient} from '@tanstack/react-query';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import type {Account} from '../api/account';
import {uploadAttachment} from '../api/attachments';
import {createFileTransfer} from '../api/fileTransfer';
import {sendMessage} from '../api/threads';
import type {AppServices} from '../services/appServices';
import {Drafts} from '../services/Drafts';
import {Outbox} from '../services/outbox/Outbox';
import {refreshQueries} from '../services/refreshQueries';
import {ThreadCache} from '../services/ThreadCache';
import {AccountContext} from './AccountProvider';
import {useServices} from './ServicesProvider';
import {useRequiredContext} from './useRequiredContext';

interface ChatServices {
  outbox: Outbox;
  drafts: Drafts;
  threadCache: ThreadCache;
}

const ChatContext = createContext<ChatServices | null>(null);

function createChatServices(
  {api, socket, adapters: {files}, encryptedStorage}: AppServices,
  {user}: Account,
  queryClient: QueryClient,
): ChatServices {
  const storage = encryptedStorage.openScope({userId: user.id, kind: 'unsent'});
  const transfer = createFileTransfer(api, files);
  const threadCache = new ThreadCache(queryClient, user.role !== 'patient');
  const outbox = new Outbox({
    storage,
    files,
    isConnected: socket.isConnected,
    uploadAttachment: upload => uploadAttachment(transfer, upload),
    sendMessage: input => sendMessage(socket, input),
    onDelivered: (sent, {newThread}) =>
      threadCache.applySentMessage(sent, Boolean(newThread)),
    getTime: () => api.clock.getTime(),
  });
  return {outbox, drafts: new Drafts({storage, files}), threadCache};
}

function useChatEvents({threadCache}: ChatServices): void {
  const {socket} = useServices();
  const queryClient = useQueryClient();
  useEffect(
    () =>
      socket.subscribe('message:new', ({patientId, message}) =>
        threadCache.applyMessage(patientId, message),
      ),
    [socket, threadCache],
  );
  useEffect(
    () =>
      socket.subscribe('thread:update', thread => {
        threadCache.applyThread(thread);
        void refreshQueries(queryClient, {queryKey: ['home']});
        void refreshQueries(queryClient, {
          queryKey: ['summary', thread.patientId],
        });
      }),
    [socket, threadCache, queryClient],
  );
}

/** Restores the unsent data, drops that of patients whose grant has ended, then sends the rest. */
function useUnsentData({outbox, drafts}: ChatServices, account: Account): void {
  const {unsentMessageCount} = useServices();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(
    () =>
      outbox.entries.subscribe(() =>
        unsentMessageCount.setState(outbox.entries.getState().length),
      ),
    [outbox, unsentMessageCount],
  );

  useEffect(() => {
    // After a failed read, the next change to a list reads it again.
    void Promise.allSettled([
      outbox.entries.synchronize(),
      drafts.list.synchronize(),
    ]).then(() => setIsRestored(true));
  }, [outbox, drafts]);

  useEffect(() => {
    if (isRestored && account.user.role === 'patient') {
      const hasEndedGrant = ({patientId}: {patientId: string}): boolean =>
        !account.patients.some(({id}) => id === patientId);
      outbox.entries.discard(hasEndedGrant);
      drafts.list.discard(hasEndedGrant);
    }
  }, [isRestored, account, outbox, drafts]);

  useEffect(
    () => (isRestored ? outbox.start() : undefined),
    [isRestored, outbox],
  );
}

export function ChatProvider({children}: PropsWithChildren): ReactElement {
  const services = useServices();
  const account = useRequiredContext(AccountContext, 'AccountProvider');
  const queryClient = useQueryClient();
  const [chat] = useState(() =>
    createChatServices(services, account, queryClient),
  );
  useChatEvents(chat);
  useUnsentData(chat, account);
  return <ChatContext value={chat}>{children}</ChatContext>;
}

export function useChatServices(): ChatServices {
  return useRequiredContext(ChatContext, 'ChatProvider');
}
