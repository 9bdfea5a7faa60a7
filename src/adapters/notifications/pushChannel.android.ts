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
  let lastTappedMessageId: string | undefined;

  function reportToken(token: string): void {
    handlers.onToken({token, platform: 'android'});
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
  // Android displays background messages itself, but the library requires a handler.
  setBackgroundMessageHandler(messaging, ignoreCall);

  return {
    requestToken: async () => reportToken(await getToken(messaging)),
    deleteToken: () => deleteToken(messaging),
    replayInitialTap: async () =>
      reportTap(await getInitialNotification(messaging)),
  };
}
