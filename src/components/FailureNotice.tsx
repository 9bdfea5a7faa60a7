import type {ReactElement} from 'react';
import {getFailureMessage} from '../i18n';
import type {Action} from './InlineAction';
import {Notice} from './Notice';

/** The failure of a submit, in the user's words. */
export function FailureNotice({
  error,
  action,
}: {
  error: Error | null;
  action?: Action;
}): ReactElement | null {
  return (
    error && (
      <Notice
        tone="danger"
        message={getFailureMessage(error)}
        action={action}
      />
    )
  );
}
