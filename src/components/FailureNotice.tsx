import type {ReactElement} from 'react';
import {getFailureMessage} from '../i18n';
import {Notice} from './Notice';

/** The failure of a submit, in the user's words. */
export function FailureNotice({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  return error && <Notice tone="danger" message={getFailureMessage(error)} />;
}
