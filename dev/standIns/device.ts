import type {
  ConnectivityAdapter,
  DeviceAdapter,
} from '../../src/types/adapters';
import {showBanner} from './banner';

export const device: DeviceAdapter = {
  platform: 'android',
  name: 'Browser preview',
  getLanguageTags: () => [...navigator.languages],
  async dialNumber(phoneNumber) {
    showBanner({title: 'Phone', body: `Calling ${phoneNumber}`});
    return true;
  },
  // A browser has no authenticator app.
  openAuthenticator: async () => false,
  async openPrivacyStatement() {
    showBanner({title: 'Browser', body: 'Opening the privacy statement'});
  },
  async openSettings() {
    showBanner({title: 'Settings', body: 'Opening system settings'});
  },
};

export const connectivity: ConnectivityAdapter = {
  subscribe(listener) {
    const controller = new AbortController();
    const {signal} = controller;
    const reportState = (): void => listener(navigator.onLine);
    window.addEventListener('online', reportState, {signal});
    window.addEventListener('offline', reportState, {signal});
    reportState();
    return () => controller.abort();
  },
};
