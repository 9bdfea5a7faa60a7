import notifee from '@notifee/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {getApps} from '@react-native-firebase/app';
import {
  deleteToken,
  getInitialNotification,
  getMessaging,
  getToken,
  onMessage,
  onNotificationOpenedApp,
  onTokenRefresh,
  setBackgroundMessageHandler,
  type RemoteMessage,
} from '@react-native-firebase/messaging';
import type {PushChannel, PushChannelHandlers} from './types';

const PENDING_DELETION_KEY = 'isTokenDeletionPending';

const ignoreCall = (): Promise<void> => Promise.resolve();

/** Firebase Cloud Messaging. A build without google-services.json has no Firebase app and no push. */
export function openPushChannel(handlers: PushChannelHandlers): PushChannel {
  if (getApps().length === 0) {
    return {
      requestToken: ignoreCall,
      deleteToken: ignoreCall,
      replayInitialTap: ignoreCall,
    };
  }
  const messaging = getMessaging();
  const storage = createAsyncStorage('push');
  let lastTappedMessageId: string | undefined;

  function reportToken(token: string): void {
    handlers.onToken({token, platform: 'android'});
  }

  async function requestToken(): Promise<void> {
    await storage.removeItem(PENDING_DELETION_KEY);
    reportToken(await getToken(messaging));
  }

  async function deleteDeviceToken(): Promise<void> {
    await storage.setItem(PENDING_DELETION_KEY, 'true');
    await deleteToken(messaging);
    await storage.removeItem(PENDING_DELETION_KEY);
  }

  // Android has already displayed the message. It can be the first sign of a network after an
  // offline sign-out, in a process that has no mounted app.
  async function handleBackgroundMessage(): Promise<void> {
    if (await storage.getItem(PENDING_DELETION_KEY)) {
      await Promise.all([
        notifee.cancelDisplayedNotifications(),
        deleteDeviceToken(),
      ]);
    }
  }

  // getInitialNotification also returns a tap that onNotificationOpenedApp has already reported.
  function reportTap(message: RemoteMessage | null): void {
    if (message && message.messageId !== lastTappedMessageId) {
      lastTappedMessageId = message.messageId;
      handlers.onTap(message.data);
    }
  }

  onTokenRefresh(messaging, reportToken);
  onNotificationOpenedApp(messaging, reportTap);
  onMessage(messaging, ({notification, data}) =>
    handlers.onMessage({
      title: notification?.title,
      body: notification?.body,
      payload: data,
    }),
  );
  setBackgroundMessageHandler(messaging, handleBackgroundMessage);

  return {
    requestToken,
    deleteToken: deleteDeviceToken,
    replayInitialTap: async () =>
      reportTap(await getInitialNotification(messaging)),
  };
}
