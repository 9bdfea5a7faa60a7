import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useAuth} from '../../hooks/useAuth';

/** Tells the user on the sign-in screen why the previous session ended. */
export function SignOutNotice(): ReactElement | null {
  const {t} = useTranslation('pin');
  const {state} = useAuth();
  if (
    state.status !== 'signedOut' ||
    state.reason === null ||
    state.reason === 'user'
  ) {
    return null;
  }
  return (
    <Notice
      tone={state.reason === 'pinAttempts' ? 'warning' : 'info'}
      message={t(`signOutReasons.${state.reason}`)}
    />
  );
}
