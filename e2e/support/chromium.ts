import {existsSync} from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const DISABLED_FEATURES = [
  // Video calls need loopback addresses as ICE candidates.
  'WebRtcHideLocalIpsWithMdns',
  // Each context would otherwise start renderers for browser UI that headless mode never shows.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

export const CHROMIUM_ARGUMENTS = [
  // The browser reaches nothing but loopback.
  '--disable-background-networking',
  '--disable-component-update',
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  // Two pages hold a video call on loopback with a generated camera and microphone.
  '--use-fake-device-for-media-stream',
  '--use-fake-ui-for-media-stream',
  '--allow-loopback-in-peer-connection',
  `--disable-features=${DISABLED_FEATURES.join()}`,
];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.flatMap(name =>
      directories.map(directory => path.join(directory, name)),
    ).find(existsSync);
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it or set CHROMIUM_PATH to its executable.',
    );
  }
  return executablePath;
}
