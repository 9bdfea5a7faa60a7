import type {UseMutationResult} from '@tanstack/react-query';
import type {Account, AccountChanges, Role} from '../api/account';
import {AccountContext} from '../context/AccountProvider';
import {useServices} from '../context/ServicesProvider';
import {useRequiredContext} from '../context/useRequiredContext';
import {useActionMutation} from './useActionMutation';

interface AccountDetails extends Account {
  role: Role;
  isStaff: boolean;
  /** The practice's IANA timezone, in which all times are shown. */
  timezone: string;
}

export function useAccount(): AccountDetails {
  const account = useRequiredContext(AccountContext, 'AccountProvider');
  const {role} = account.user;
  return {
    ...account,
    role,
    isStaff: role !== 'patient',
    timezone: account.practice.timezone,
  };
}

export function useUpdateAccount(): UseMutationResult<
  Account,
  Error,
  AccountChanges
> {
  // The scope sends quick successive changes in order.
  return useActionMutation({
    mutationFn: useServices().auth.updateAccount,
    scope: {id: 'account'},
  });
}
