import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {StaffAccount} from '../../api/staff';
import {FactRow} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';

/** The state of a patient's or colleague's unused code, if they have one. */
export function CodeStatusFact({
  account: {codeStatus, codeExpiresAt},
}: {
  account: Pick<StaffAccount, 'codeStatus' | 'codeExpiresAt'>;
}): ReactElement | null {
  const {t} = useTranslation(['patients', 'auth']);
  const {formatLongDate} = useDateFormatter();
  return codeStatus && codeExpiresAt ? (
    <FactRow
      icon="key-outline"
      label={t('auth:activationCode')}
      value={t(`page.code.${codeStatus}`, {
        date: formatLongDate(codeExpiresAt),
      })}
    />
  ) : null;
}
