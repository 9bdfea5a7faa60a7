import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState, type AppStateStatus} from 'react-native';
import type {Credentials} from '../api/Credentials';
import type {AppServices} from './appServices';

/** Restores the session and follows the app's state and the network. Returns the stop function. */
export function startAppServices(services: AppServices): () => void {
  const {adapters, auth, pinLock, preferences, socket, isOnline, isForeground} =
    services;
  let socketCredentials: Credentials | null = null;

  function updateSocket(): void {
    const credentials = isOnline.getState() ? auth.getCredentials() : null;
    if (credentials === socketCredentials) {
      return;
    }
    socketCredentials = credentials;
    if (credentials) {
      socket.connect(credentials);
    } else {
      socket.disconnect();
    }
  }

  // After an offline sign-out the server still has the push token. A deletion that fails is
  // repeated at the next change of the connection and at the next launch.
  function deleteUnusedPushToken(): void {
    if (auth.state.getState().status === 'signedOut') {
      adapters.notifications.deleteToken().catch(() => undefined);
    }
  }

  // `inactive` (iOS) covers system prompts and the app switcher, and is not the background.
  function handleAppState(status: AppStateStatus): void {
    if (status === 'background') {
      pinLock.handleBackground();
      isForeground.setState(false);
    } else if (status === 'active' && !isForeground.getState()) {
      pinLock.handleForeground();
      isForeground.setState(true);
      void auth.restore();
      if (socketCredentials && !socket.isConnected.getState()) {
        socket.connect(socketCredentials);
      }
    }
    focusManager.setFocused(isForeground.getState());
  }

  const appStateSubscription = AppState.addEventListener(
    'change',
    handleAppState,
  );
  const unsubscribeFunctions = [
    auth.state.subscribe(updateSocket),
    isOnline.subscribe(updateSocket),
    auth.state.subscribe(deleteUnusedPushToken),
    isOnline.subscribe(deleteUnusedPushToken),
    adapters.connectivity.subscribe(hasNetwork => {
      isOnline.setState(hasNetwork);
      onlineManager.setOnline(hasNetwork);
    }),
  ];
  updateSocket();
  // The preferences load first, so that the first screen has the chosen language and text size.
  void preferences.restore().then(auth.restore, auth.restore);

  return () => {
    appStateSubscription.remove();
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    socket.disconnect();
  };
}
