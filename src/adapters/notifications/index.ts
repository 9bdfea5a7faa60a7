import notifee, {EventType, type Event} from '@notifee/react-native';
import type {
  NotificationData,
  NotificationsAdapter,
  PushMessage,
  PushToken,
} from '../../types/adapters';
import {createBufferedEvent} from '../../utils/bufferedEvent';
import {TaskQueue} from '../../utils/TaskQueue';
import {parsePayload, serializePayload} from './payload';
import {openPushChannel} from './pushChannel';
import type {PushPayload} from './types';

/** NotificationChannels.kt creates the channel. */
const ANDROID_OPTIONS = {
  channelId: 'messages',
  smallIcon: 'ic_notification',
  pressAction: {id: 'default'},
};

async function displayMessage({title, body, data}: PushMessage): Promise<void> {
  await notifee.displayNotification({
    title,
    body,
    data: serializePayload(data),
    android: ANDROID_OPTIONS,
    ios: {sound: 'default'},
  });
}

/** Registers process-wide handlers: call it once, when the bundle loads. */
export function createNotifications(): NotificationsAdapter {
  const tokenListeners = new Set<(token: PushToken) => void>();
  const messageListeners = new Set<(message: PushMessage) => void>();
  const tapEvent = createBufferedEvent<NotificationData>();
  // A request that overtook a deletion would report the token that is being deleted.
  const tokenCommands = new TaskQueue();

  function handleTap(payload: PushPayload): void {
    const data = parsePayload(payload);
    if (data) {
      tapEvent.emit(data);
    }
  }

  async function handleNotifeeEvent({type, detail}: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification?.data);
    }
  }

  notifee.onForegroundEvent(handleNotifeeEvent);
  notifee.onBackgroundEvent(handleNotifeeEvent);

  const channel = openPushChannel({
    onToken: token => tokenListeners.forEach(listener => listener(token)),
    onTap: handleTap,
    onMessage({title = '', body = '', payload}) {
      const data = parsePayload(payload);
      if (data) {
        messageListeners.forEach(listener => listener({title, body, data}));
      }
    },
  });

  return {
    subscribeToToken(listener) {
      tokenListeners.add(listener);
      // This fails without a network or Google Play services. The next subscription retries.
      tokenCommands.run(channel.requestToken).catch(console.warn);
      return () => void tokenListeners.delete(listener);
    },
    deleteToken: () => tokenCommands.run(channel.deleteToken),
    subscribeToMessages(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },
    subscribeToTaps(listener) {
      // Android can read the initial tap only once an activity exists.
      channel.replayInitialTap().catch(console.warn);
      return tapEvent.subscribe(listener);
    },
    display: displayMessage,
    clear: () => notifee.cancelDisplayedNotifications(),
  };
}
