import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  useMemo,
} from 'react';
import {HeaderBannerContext, OverlayHost} from '../components';
import {usePalette} from '../theme';
import type {RouteParams} from '../types/routes';
import {HeaderBanners} from './HeaderBanners';

const HEADER_BANNERS = <HeaderBanners />;
const DOCUMENT_TITLE = {enabled: false};

/** The navigation container in the app's colours, with the host of its dialogs and sheets. */
export function NavigationRoot({
  ref,
  children,
}: PropsWithChildren<{
  ref?: Ref<NavigationContainerRef<RouteParams>>;
}>): ReactElement {
  const {page} = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      colors: {...DefaultTheme.colors, background: page},
    }),
    [page],
  );
  return (
    <NavigationContainer ref={ref} theme={theme} documentTitle={DOCUMENT_TITLE}>
      <HeaderBannerContext value={HEADER_BANNERS}>
        <OverlayHost>{children}</OverlayHost>
      </HeaderBannerContext>
    </NavigationContainer>
  );
}
