import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {readableColumn, spacing} from '../theme';
import {ScreenBodyContext, useBottomInset} from './screenContext';
import {ScreenFooter, ScreenFrame} from './ScreenFrame';
import type {ScreenProps} from './ScreenFrame';
import {useRefreshControl} from './useRefreshControl';

/** Room beneath a focused input for its hint or error. */
const FIELD_MESSAGE_HEIGHT = 56;

interface ScrollBodyProps {
  onRefresh?: () => unknown;
  isCentered?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  footer?: ReactNode;
  /** A Banner with isAtBottom, used in place of footer. */
  bottomBanner?: ReactNode;
  children: ReactNode;
}

/** The scrolling part of ScrollScreen, also usable as a SplitView pane. */
export function ScrollBody({
  onRefresh,
  isCentered,
  contentStyle,
  footer,
  bottomBanner,
  children,
}: ScrollBodyProps): ReactElement {
  const isInScreenBody = useContext(ScreenBodyContext);
  const windowBottomInset = useBottomInset();
  const bottomInset = isInScreenBody ? 0 : windowBottomInset;
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={FIELD_MESSAGE_HEIGHT + (footer ? footerHeight : 0)}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.scrollView}
        contentContainerStyle={[
          styles.scrollContent,
          !footer && !bottomBanner && {paddingBottom: bottomInset},
        ]}>
        <View
          style={[styles.column, isCentered && styles.centered, contentStyle]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          enabled={!isInScreenBody}
          offset={{opened: bottomInset + tabBarHeight}}
          onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter>
        </KeyboardStickyView>
      ) : null}
      {bottomBanner}
    </>
  );
}

/** The template for forms and detail screens. */
export function ScrollScreen({
  onRefresh,
  isCentered,
  contentStyle,
  footer,
  bottomBanner,
  children,
  ...frameProps
}: ScreenProps & ScrollBodyProps): ReactElement {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollBody
        onRefresh={onRefresh}
        isCentered={isCentered}
        contentStyle={contentStyle}
        footer={footer}
        bottomBanner={bottomBanner}>
        {children}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  scrollView: {flex: 1},
  scrollContent: {flexGrow: 1},
  column: {
    ...readableColumn,
    flexGrow: 1,
    gap: spacing.lg,
    padding: spacing.lg,
  },
  centered: {justifyContent: 'center'},
});
