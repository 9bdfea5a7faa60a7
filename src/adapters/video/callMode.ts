import notifee, {AndroidForegroundServiceType} from '@notifee/react-native';
import {Platform} from 'react-native';
import InCallManager from 'react-native-incall-manager';
import type {CallNotice} from '../../types/video';
import {TaskQueue} from '../../utils/TaskQueue';

/** A stop that overtook its start would leave the service running. */
const serviceCommands = new TaskQueue();

function runServiceCommand(command: () => Promise<unknown>): void {
  if (Platform.OS === 'android') {
    // Without the service, the call still works in the foreground.
    serviceCommands.run(command).catch(console.warn);
  }
}

/** The task runs until `stopForegroundService`, and keeps timers firing in the background. */
export function registerCallService(): void {
  notifee.registerForegroundService(() => new Promise(() => {}));
}

export function enterCallMode(notice: CallNotice): () => void {
  // `video` selects the speaker unless a headset is connected, and keeps the screen on.
  InCallManager.start({media: 'video'});
  runServiceCommand(() =>
    notifee.displayNotification({
      ...notice,
      id: 'call',
      android: {
        // NotificationChannels.kt creates the channel.
        channelId: 'calls',
        smallIcon: 'ic_notification',
        pressAction: {id: 'default'},
        autoCancel: false,
        ongoing: true,
        asForegroundService: true,
        foregroundServiceTypes: [
          AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
        ],
      },
    }),
  );
  return () => {
    InCallManager.stop();
    runServiceCommand(() => notifee.stopForegroundService());
  };
}
