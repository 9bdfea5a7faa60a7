import type {PropsWithChildren, ReactNode} from 'react';
import {useInboxSync} from '../../hooks/inbox';

/** Keeps the inbox and its tab badge live on every screen. */
export function InboxSyncProvider({children}: PropsWithChildren): ReactNode {
  useInboxSync();
  return children;
}
