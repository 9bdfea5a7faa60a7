import {BottomTabBarHeightCallbackContext} from '@react-navigation/bottom-tabs';
import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  radii,
  sizes,
  spacing,
  useLayout,
  usePalette,
  useThemedStyles,
} from '../theme';
import type {Palette} from '../theme';
import {AppText} from './AppText';
import {CountBadge} from './CountBadge';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';

const ICON_SIZE = 24;
/** A generous average for a caption character at font scale 1. */
const CHARACTER_WIDTH = 7.2;
const MIN_LABEL_LENGTH = 6;

function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const {width, fontScale} = useLayout();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  // Labels grow only as far as all of them still fit on one line.
  const labels = state.routes.map(
    route => descriptors[route.key].options.title ?? route.name,
  );
  const labelWidths = labels.map(
    label => Math.max(label.length, MIN_LABEL_LENGTH) * CHARACTER_WIDTH,
  );
  const totalLabelWidth = labelWidths.reduce((sum, value) => sum + value);
  const maxScale = Math.max(1, (width - spacing.lg) / totalLabelWidth);
  const hasEqualWidths =
    Math.max(...labelWidths) * fontScale <= width / labels.length;

  function selectTab(index: number): void {
    const route = state.routes[index];
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (index !== state.index && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const {tabBarIcon, tabBarBadge} = descriptors[route.key].options;
        const label = labels[index];
        const badge = Number(tabBarBadge ?? 0);
        const isFocused = index === state.index;
        const color = isFocused ? 'accentText' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={badge > 0 ? t('tabWithBadge', {label, badge}) : label}
            aria-selected={isFocused}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => selectTab(index)}
            style={[styles.tab, hasEqualWidths && styles.equalWidth]}>
            <View style={[styles.indicator, isFocused && styles.focused]}>
              {tabBarIcon?.({
                focused: isFocused,
                color: palette[color],
                size: ICON_SIZE,
              })}
            </View>
            <AppText
              variant={isFocused ? 'captionStrong' : 'caption'}
              color={color}
              maxScale={maxScale}
              numberOfLines={1}>
              {label}
            </AppText>
            <View style={styles.badge}>
              <CountBadge count={badge} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The `tabBar` prop of a bottom tab navigator. */
export function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

/** Returns the `tabBarIcon` option of a tab screen. */
export function createTabIcon(
  name: IconName,
): (props: {focused: boolean}) => ReactElement {
  return function renderTabIcon({focused}) {
    return (
      <Icon
        name={name}
        size={ICON_SIZE}
        color={focused ? 'accentText' : 'secondaryText'}
      />
    );
  };
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      paddingHorizontal: 2,
      borderTopWidth: 1,
      borderTopColor: palette.divider,
      backgroundColor: palette.card,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: sizes.touchTarget,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.sm,
    },
    equalWidth: {flexBasis: 0},
    indicator: {
      width: sizes.control,
      alignItems: 'center',
      paddingVertical: 3,
      borderRadius: radii.lg,
    },
    focused: {backgroundColor: palette.tint},
    badge: {position: 'absolute', top: spacing.xs, left: '50%', marginLeft: 5},
  });
