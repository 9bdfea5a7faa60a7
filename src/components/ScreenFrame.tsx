import {useContext} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {readableColumn, spacing, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {Header} from './Header';
import type {HeaderProps} from './Header';
import {BackgroundContext, HeaderBannerContext} from './screenContext';
import type {ScreenBackground} from './screenContext';

interface ScreenFrameProps extends Partial<HeaderProps> {
  background?: ScreenBackground;
  /** A full-width strip under the header. */
  banner?: ReactNode;
  children: ReactNode;
}

export interface ScreenProps extends ScreenFrameProps {
  /** Pinned beneath the content and above the keyboard. */
  footer?: ReactNode;
}

/** The background, header and banners of every template. No title means no header. */
export function ScreenFrame({
  title,
  background = 'page',
  banner,
  children,
  ...headerProps
}: ScreenFrameProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const headerBanner = useContext(HeaderBannerContext);
  return (
    <BackgroundContext value={background}>
      <View
        style={[
          styles[background],
          {paddingLeft: insets.left, paddingRight: insets.right},
        ]}>
        {title === undefined ? (
          <View
            style={[
              {height: insets.top},
              background === 'page' && styles.statusBar,
            ]}
          />
        ) : (
          <>
            <Header title={title} {...headerProps} />
            {headerBanner}
          </>
        )}
        {banner}
        {children}
      </View>
    </BackgroundContext>
  );
}

export function ScreenFooter({
  bottomInset,
  children,
}: {
  bottomInset: number;
  children: ReactNode;
}): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const isOnBrand = useContext(BackgroundContext) === 'brand';
  return (
    <View
      style={[
        isOnBrand ? styles.brandFooter : styles.pageFooter,
        {paddingBottom: bottomInset},
      ]}>
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    page: {flex: 1, backgroundColor: palette.page},
    brand: {flex: 1, backgroundColor: palette.brandPage},
    statusBar: {backgroundColor: palette.header},
    pageFooter: {
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.card,
    },
    brandFooter: {backgroundColor: palette.brandPage},
    footerContent: {
      ...readableColumn,
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.md,
    },
  });
