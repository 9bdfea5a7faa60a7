import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import {usePatientSelection} from '../context/ActivePatientProvider';
import {useAccount} from '../hooks/useAccount';
import {useAdapters} from '../hooks/useAdapters';
import {useLockStatus} from '../hooks/useLockStatus';
import {usePushRegistration} from '../hooks/usePushRegistration';
import type {NotificationData} from '../types/adapters';
import {navigationRef} from './navigationRef';
import {getNotificationAction} from './notificationTargets';
import {returnToTabs} from './returnToTabs';

function hasParamValue(
  {params = {}}: {params?: object},
  value: unknown,
): boolean {
  return Object.values(params).includes(value);
}

function isTargetOnScreen({kind, targetId}: NotificationData): boolean {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  return (
    !!route &&
    route.name === (kind === 'message' ? 'Thread' : 'VideoCall') &&
    hasParamValue(route, targetId)
  );
}

/** Opening a call screen for another appointment reuses the route, which ends its call. */
function wouldReplaceCall({kind, targetId}: NotificationData): boolean {
  const routes = navigationRef.getRootState()?.routes ?? [];
  return (
    (kind === 'videoReminder' || kind === 'callReady') &&
    routes.some(
      route => route.name === 'VideoCall' && !hasParamValue(route, targetId),
    )
  );
}

function useForegroundNotifications(): void {
  const {notifications} = useAdapters();
  const isUnlocked = useLockStatus() === 'unlocked';
  useEffect(
    () =>
      notifications.subscribeToMessages(message => {
        if (!isUnlocked || !isTargetOnScreen(message.data)) {
          void notifications.display(message);
        }
      }),
    [notifications, isUnlocked],
  );
}

/** Holds a tap until the PIN is entered, then opens its screen on the right patient's profile. */
function useNotificationTaps(): void {
  const {notifications} = useAdapters();
  const {activePatient, patients, switchPatient} = usePatientSelection();
  const isUnlocked = useLockStatus() === 'unlocked';
  const [tap, setTap] = useState<NotificationData | null>(null);

  useEffect(() => notifications.subscribeToTaps(setTap), [notifications]);

  useEffect(() => {
    if (!tap || !isUnlocked) {
      return;
    }
    const action = getNotificationAction(tap);
    const patient = patients.find(({id}) => id === tap.patientId);
    if (!action || !patient) {
      setTap(null);
      return;
    }
    if (patient.id !== activePatient?.id) {
      // A switch remounts the navigator, which bypasses the screens' own leave guards.
      return returnToTabs(() => switchPatient(patient.id));
    }
    const openTarget = (): void => {
      navigationRef.dispatch(action);
      setTap(null);
    };
    if (!navigationRef.isReady()) {
      return navigationRef.addListener('ready', openTarget);
    }
    if (wouldReplaceCall(tap)) {
      return returnToTabs(openTarget);
    }
    openTarget();
  }, [tap, isUnlocked, patients, activePatient, switchPatient]);
}

function PatientNotifications(): null {
  usePushRegistration();
  useForegroundNotifications();
  useNotificationTaps();
  return null;
}

/** Staff receive no notifications: their lists update live. */
export function NotificationProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {isStaff} = useAccount();
  return (
    <>
      {children}
      {!isStaff && <PatientNotifications />}
    </>
  );
}
