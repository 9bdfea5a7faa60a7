import type {ReactElement} from 'react';
import {Notice} from '../../components';
import {getFailureMessage} from '../../i18n';

export function FailureNotice({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  return error && <Notice tone="danger" message={getFailureMessage(error)} />;
}
