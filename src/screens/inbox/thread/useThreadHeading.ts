import {useTranslation} from 'react-i18next';
import type {ThreadView} from '../../../hooks/threads';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {formatNameWithAge} from '../../queue/formatNameWithAge';
import {getPatientName, toStaffThread} from '../staffThread';

export function useThreadHeading(view: ThreadView): {
  title: string;
  subtitle?: string;
} {
  const {t} = useTranslation('inbox');
  const {getAge} = useDateFormatter();
  const thread = toStaffThread(view.thread);
  return thread
    ? {
        title: formatNameWithAge(
          getPatientName(thread),
          getAge(thread.staff.patientBirthDate),
        ),
        subtitle: thread.subject,
      }
    : {title: t('thread.title'), subtitle: view.newThread?.subject};
}
