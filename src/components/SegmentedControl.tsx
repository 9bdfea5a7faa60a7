import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  buildCardSurface,
  radii,
  sizes,
  spacing,
  useLayout,
  useThemedStyles,
} from '../theme';
import type {Palette} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value extends string> {
  label: string;
  options: readonly {value: Value; label: string; count?: number}[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const hasEqualWidths = options.length <= 2 && !isLargeText;
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        const text = `${option.label} ${option.count ?? ''}`.trim();
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={text}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, hasEqualWidths && styles.equalWidth]}>
            <View style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <AppText
                variant="label"
                align="center"
                maxScale={1.6}
                color={isSelected ? 'onPrimary' : 'secondaryText'}>
                {text}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    track: {
      ...buildCardSurface(palette),
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: palette.divider,
      borderRadius: radii.md,
    },
    segment: {
      flexGrow: 1,
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      padding: spacing.xs,
    },
    equalWidth: {flexBasis: 0},
    thumb: {
      flexGrow: 1,
      justifyContent: 'center',
      padding: spacing.sm,
      borderRadius: radii.sm,
    },
    selectedThumb: {backgroundColor: palette.primary},
  });
