import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesProvider';
import {useStore} from '../context/useStore';
import {CallSession} from '../services/call/CallSession';
import type {CallState} from '../services/call/callState';
import {CALL_PERMISSIONS} from '../services/call/LocalMedia';
import {useAccount} from './useAccount';

/** The stack can hold a second call screen, but the device has one camera. */
let latestSession: CallSession | undefined;

/** Joins on mount and hangs up on unmount. Remount the caller to join again. */
export function useCallSession(appointmentId: string): {
  session: CallSession;
  state: CallState;
} {
  const {t} = useTranslation('video');
  const services = useServices();
  const {isStaff} = useAccount();
  const [session] = useState(
    () =>
      new CallSession(services, {
        appointmentId,
        isClinician: isStaff,
        notice: {title: t('title'), body: t('backgroundNotice')},
      }),
  );
  useEffect(() => {
    latestSession?.hangUp();
    latestSession = session;
    void session.join();
    return session.hangUp;
  }, [session]);
  return {session, state: useStore(session.state)};
}

/** Calls `onGranted` when the user returns from the settings having allowed both permissions. */
export function useCallPermissionsGranted(onGranted: () => void): void {
  const {adapters, isForeground} = useServices();
  useEffect(
    () =>
      isForeground.subscribe(async () => {
        const statuses = await Promise.all(
          CALL_PERMISSIONS.map(name => adapters.permissions.check(name)),
        );
        if (statuses.every(status => status === 'granted')) {
          onGranted();
        }
      }),
    [adapters, isForeground, onGranted],
  );
}
