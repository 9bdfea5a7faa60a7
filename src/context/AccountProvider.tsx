import {createContext, type PropsWithChildren, type ReactElement} from 'react';
import type {Account} from '../api/account';
import {ActivePatientProvider} from './ActivePatientProvider';
import {QueryProvider} from './QueryProvider';
import {useLanguageSync} from './useLanguageSync';
import {useQuerySync} from './useQuerySync';

const STAFF_CACHE_TIME_MS = 60 * 60_000;

export const AccountContext = createContext<Account | null>(null);

function ServerSync(): null {
  useQuerySync();
  useLanguageSync();
  return null;
}

/** The root of the signed-in tree. Key it by the user's id. */
export function AccountProvider({
  account,
  children,
}: PropsWithChildren<{account: Account}>): ReactElement {
  // A patient's screens and files stay readable offline. Staff open too many to keep them all.
  const cacheTimeMs =
    account.user.role === 'patient' ? Infinity : STAFF_CACHE_TIME_MS;
  return (
    <AccountContext value={account}>
      <QueryProvider cacheTimeMs={cacheTimeMs}>
        <ServerSync />
        <ActivePatientProvider patients={account.patients}>
          {children}
        </ActivePatientProvider>
      </QueryProvider>
    </AccountContext>
  );
}
