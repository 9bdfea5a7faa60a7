import type {ReactElement} from 'react';
import {OfflineBanner} from '../components';
import {useIsOnline} from '../hooks/realtime';
import {useAuth} from '../hooks/useAuth';
import {ProfileBanner} from '../screens/family/ProfileBanner';

/** Shown under every header, signed in or not. */
export function HeaderBanners(): ReactElement {
  const isOnline = useIsOnline();
  const isSignedIn = useAuth().state.status === 'signedIn';
  return (
    <>
      {isSignedIn && <ProfileBanner />}
      {!isOnline && <OfflineBanner />}
    </>
  );
}
