import {useTranslation} from 'react-i18next';
import type {StaffAccount} from '../../api/staff';
import {useAccount} from '../../hooks/useAccount';

/** The display name, marked when it is the user's own. */
export function useStaffName({id, displayName}: StaffAccount): string {
  const {t} = useTranslation('admin');
  const {user} = useAccount();
  return id === user.id ? t('staff.self', {name: displayName}) : displayName;
}
