import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode, getErrorMessage} from '../i18n';
import {useAnnouncement} from './accessibility';
import {EmptyState} from './EmptyState';
import type {PressHandler} from './Touchable';

const CONNECTION_ERROR_CODES = ['offline', 'network', 'timeout'];
const PERMANENT_ERROR_CODES = ['forbidden', 'not_found', 'method_not_allowed'];

interface ErrorStateProps {
  error?: unknown;
  /** Not offered for PERMANENT_ERROR_CODES, where a retry cannot help. */
  onRetry?: PressHandler;
  title?: string;
  message?: string;
}

export function ErrorState({
  error,
  onRetry,
  title,
  message,
}: ErrorStateProps): ReactElement {
  const {t} = useTranslation();
  const code = getErrorCode(error) ?? 'unknown';
  const displayedMessage = message ?? getErrorMessage(code);
  useAnnouncement(displayedMessage);
  return (
    <EmptyState
      icon={
        CONNECTION_ERROR_CODES.includes(code)
          ? 'cloud-off-outline'
          : 'alert-circle-outline'
      }
      title={title ?? t('loadFailed')}
      message={displayedMessage}
      action={
        onRetry && !PERMANENT_ERROR_CODES.includes(code)
          ? {label: t('actions.retry'), onPress: onRetry}
          : undefined
      }
    />
  );
}
