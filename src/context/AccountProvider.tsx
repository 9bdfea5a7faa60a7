import {createContext, type PropsWithChildren, type ReactElement} from 'react';
import type {Account} from '../api/account';
import {ActivePatientProvider} from './ActivePatientProvider';
import {QueryProvider} from './QueryProvider';
import {useLanguageSync} from './useLanguageSync';
import {useQuerySync} from './useQuerySync';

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
  return (
    <AccountContext value={account}>
      <QueryProvider>
        <ServerSync />
        <ActivePatientProvider patients={account.patients}>
          {children}
        </ActivePatientProvider>
      </QueryProvider>
    </AccountContext>
  );
}
