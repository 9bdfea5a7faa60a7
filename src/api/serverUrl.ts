/** Throws in a release build when `serverUrl` would send data without TLS. */
export function assertSecureServerUrl(
  serverUrl: string,
  isDevelopmentBuild: boolean,
): void {
  if (!isDevelopmentBuild && !serverUrl.startsWith('https://')) {
    throw new Error(
      `serverUrl=${serverUrl} must start with https:// in a release build`,
    );
  }
}
