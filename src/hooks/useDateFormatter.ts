import {useMemo} from 'react';
import {useLanguage} from '../i18n';
import {createDateFormatter, type DateFormatter} from '../utils/formatDate';
import {useAccount} from './useAccount';

/** Formats in the app's language and the practice's timezone. */
export function useDateFormatter(): DateFormatter {
  const {timezone} = useAccount();
  const language = useLanguage();
  return useMemo(
    () => createDateFormatter(timezone, language),
    [timezone, language],
  );
}
