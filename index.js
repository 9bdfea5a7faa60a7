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

/** MainActivity.kt and SceneDelegate.swift pass `serverUrl` from the build settings. */
function NativeApp({serverUrl}) {
  const [adapters] = useState(() =>
    createNativeAdapters(serverUrl, notifications),
  );
  return <App adapters={adapters} serverUrl={serverUrl} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
