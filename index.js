// Defines crypto.getRandomValues, which the imports below need when they load.
import 'react-native-get-random-values';
import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {App} from './App';
import {name as appName} from './app.json';
import {createNativeAdapters} from './src/adapters';
import {createNotifications} from './src/adapters/notifications';

// Android delivers notification events to a process that has no mounted component.
const notifications = createNotifications();

function NativeApp(buildSettings) {
  const [adapters] = useState(() =>
    createNativeAdapters(buildSettings, notifications),
  );
  return <App adapters={adapters} serverUrl={buildSettings.serverUrl} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
