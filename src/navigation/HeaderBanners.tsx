import type {ReactElement} from 'react';
import {OfflineBanner} from '../components';
import {useIsOnline} from '../hooks/realtime';

/** Shown under every header, signed in or not. */
export function HeaderBanners(): ReactElement {
  const isOnline = useIsOnline();
  return <>{!isOnline && <OfflineBanner />}</>;
}
