import type {
  NotificationData,
  NotificationsAdapter,
  PushMessage,
} from '../../src/types/adapters';
import {createBufferedEvent} from '../../src/utils/bufferedEvent';
import {removeBanner, showBanner} from './banner';
import {getPermissionStatus} from './permissions';
import {getDeviceId} from './storage';

const POLL_INTERVAL_MS = 1000;

/** Drains the development server's queue for `token`. An unreachable server has no messages. */
async function fetchMessages(
  serverUrl: string,
  token: string,
): Promise<PushMessage[]> {
  if (!navigator.onLine) {
    return [];
  }
  const response = await fetch(`${serverUrl}/dev/push/${token}`).catch(
    () => null,
  );
  return response?.ok ? (await response.json()).results : [];
}

export function createNotifications(serverUrl: string): NotificationsAdapter {
  const token = getDeviceId();
  const tapEvent = createBufferedEvent<NotificationData>();
  const messageListeners = new Set<(message: PushMessage) => void>();
  let pollTimer: number | undefined;

  function displayMessage({title, body, data}: PushMessage): void {
    if (getPermissionStatus('notifications') === 'granted') {
      showBanner({title, body, onPress: () => tapEvent.emit(data)});
    }
  }

  // As on a phone, the system shows a message itself unless the app is in the foreground.
  function deliverMessage(message: PushMessage): void {
    if (document.hidden || messageListeners.size === 0) {
      displayMessage(message);
    } else {
      messageListeners.forEach(listener => listener(message));
    }
  }

  async function pollMessages(): Promise<void> {
    (await fetchMessages(serverUrl, token)).forEach(deliverMessage);
  }

  return {
    subscribeToToken(listener) {
      // Polling outlives the subscription, because a phone keeps receiving until its token is deleted.
      pollTimer ??= window.setInterval(pollMessages, POLL_INTERVAL_MS);
      const timer = setTimeout(() => listener({token, platform: 'android'}));
      return () => clearTimeout(timer);
    },
    async deleteToken() {
      clearInterval(pollTimer);
      pollTimer = undefined;
    },
    subscribeToMessages(listener) {
      messageListeners.add(listener);
      return () => void messageListeners.delete(listener);
    },
    subscribeToTaps: tapEvent.subscribe,
    display: async message => displayMessage(message),
    clear: async () => removeBanner(),
  };
}
