import PushNotificationIOS from '@react-native-community/push-notification-ios';
import type {PushChannel, PushChannelHandlers} from './types';

/**
 * APNs. Taps do not pass through here: AppDelegate.swift leaves them to notifee, which also
 * buffers the tap that started the app.
 */
export function openPushChannel({
  onToken,
  onMessage,
}: PushChannelHandlers): PushChannel {
  PushNotificationIOS.addEventListener('register', token =>
    onToken({token, platform: 'ios'}),
  );
  PushNotificationIOS.addEventListener('registrationError', error =>
    console.warn(`APNs registration failed: ${error.message}`),
  );
  PushNotificationIOS.addEventListener('notification', notification =>
    onMessage({
      title: notification.getTitle(),
      body: notification.getMessage() as string | undefined,
      payload: notification.getData(),
    }),
  );

  return {
    async requestToken() {
      // This is the library's only call that registers with APNs.
      await PushNotificationIOS.requestPermissions();
    },
    deleteToken: async () => PushNotificationIOS.abandonPermissions(),
    replayInitialTap: () => Promise.resolve(),
  };
}
