import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components';
import {CallPage} from './CallPage';
import {CallPracticeButton} from './CallPracticeButton';
import type {UnavailableReason} from './roomAvailability';

export function CallUnavailable({
  reason,
}: {
  reason: UnavailableReason;
}): ReactElement {
  const {t} = useTranslation('video');
  return (
    <CallPage>
      <EmptyState
        icon="video-off-outline"
        title={t(`unavailable.${reason}.title`)}
        message={t(`unavailable.${reason}.message`)}
      />
      <CallPracticeButton />
    </CallPage>
  );
}
