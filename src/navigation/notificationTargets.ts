import {CommonActions, type NavigationAction} from '@react-navigation/native';
import type {NotificationData} from '../types/adapters';

/** The navigation that a tap causes. Null for a kind that this version does not know. */
export function getNotificationAction({
  kind,
  targetId,
}: NotificationData): NavigationAction | null {
  switch (kind) {
    case 'message':
      return CommonActions.navigate('Thread', {threadId: targetId});
    case 'appointmentChanged':
    case 'appointmentReminder':
      return CommonActions.navigate('AppointmentDetail', {
        appointmentId: targetId,
      });
    case 'videoReminder':
    case 'callReady':
      // `pop` returns to a call that is open beneath another screen, instead of joining it twice.
      return CommonActions.navigate(
        'VideoCall',
        {appointmentId: targetId},
        {pop: true},
      );
    case 'repeatUpdated':
      return CommonActions.navigate('Prescriptions', {tab: 'requests'});
    case 'recordUpdated':
      return CommonActions.navigate('Record', {entryId: targetId});
    default:
      return null;
  }
}
