import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {useNowWithDeadlines} from '../../hooks/useNowWithDeadlines';

interface ChangeDeadlineNoticeProps {
  deadline: string;
  passedMessage: string;
}

export function ChangeDeadlineNotice({
  deadline,
  passedMessage,
}: ChangeDeadlineNoticeProps): ReactElement {
  const {t} = useTranslation('appointments');
  const {formatTime, formatWeekdayDate} = useDateFormatter();
  return useNowWithDeadlines([deadline]) > Date.parse(deadline) ? (
    <Notice tone="warning" icon="phone-outline" message={passedMessage} />
  ) : (
    <Notice
      message={t('detail.changeUntil', {
        date: formatWeekdayDate(deadline),
        time: formatTime(deadline),
      })}
    />
  );
}
