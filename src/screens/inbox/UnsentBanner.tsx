import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {useOutboxEntries} from '../../hooks/outbox';
import type {ThreadReference} from './staffThread';

interface UnsentBannerProps {
  /** The thread on screen, which shows its own failures. */
  currentThreadId?: string;
  onOpen: (thread: ThreadReference) => void;
}

/** Leads back to a message that failed after the user moved on; its thread may be in no list. */
export function UnsentBanner({
  currentThreadId,
  onOpen,
}: UnsentBannerProps): ReactElement | null {
  const {t} = useTranslation('inbox');
  const failedEntries = useOutboxEntries().filter(
    ({errorCode, threadId}) => errorCode && threadId !== currentThreadId,
  );
  const entry = failedEntries.at(0);
  return entry ? (
    <Banner
      tone="danger"
      icon="alert-circle-outline"
      label={t('unsent', {count: failedEntries.length})}
      onPress={() => onOpen({id: entry.threadId, patientId: entry.patientId})}
    />
  ) : null;
}
