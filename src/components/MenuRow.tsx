import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, spacing, useLayout, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {joinLabels} from './accessibility';
import {AppText} from './AppText';
import {CountBadge} from './CountBadge';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';
import {RowTexts} from './RowTexts';
import {Touchable} from './Touchable';
import type {PressHandler} from './Touchable';

interface RowContentProps {
  label: string;
  icon?: IconName;
  description?: string;
  isDestructive?: boolean;
  /** Marks the row whose detail is shown beside the list. */
  isSelected?: boolean;
}

function RowContent({
  label,
  icon,
  description,
  isDestructive,
  isSelected,
}: RowContentProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isLargeText} = useLayout();
  const labelColor = isSelected ? 'accentText' : 'text';
  return (
    <>
      {icon && !isLargeText && (
        <IconTile
          icon={icon}
          size={40}
          tone={isDestructive ? 'danger' : 'info'}
        />
      )}
      <View style={styles.texts}>
        <RowTexts
          label={label}
          description={description}
          variant={isSelected ? 'bodyStrong' : 'body'}
          color={isDestructive ? 'dangerText' : labelColor}
        />
      </View>
    </>
  );
}

interface MenuRowProps extends RowContentProps {
  onPress: PressHandler;
  /** The current setting, shown before the chevron. */
  value?: string;
  count?: number;
  /** Replaces the label built from the row's texts. */
  accessibilityLabel?: string;
}

export function MenuRow({
  onPress,
  value,
  count = 0,
  accessibilityLabel,
  ...content
}: MenuRowProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const {isLargeText, isNarrow} = useLayout();
  const isValueStacked = isLargeText || isNarrow;
  const {label, description, isDestructive, isSelected} = content;
  return (
    <Touchable
      label={
        accessibilityLabel ??
        joinLabels(label, description, value, count > 0 && String(count))
      }
      accessibilityState={{selected: isSelected}}
      onPress={onPress}
      style={styles.row}>
      <RowContent
        {...content}
        description={joinLabels(description, isValueStacked && value)}
      />
      {value && !isValueStacked ? (
        <AppText
          variant="small"
          color="secondaryText"
          align="right"
          style={styles.value}>
          {value}
        </AppText>
      ) : null}
      <CountBadge count={count} />
      {!isDestructive && <Icon name="chevron-right" color="secondaryText" />}
    </Touchable>
  );
}

interface SwitchRowProps extends Omit<
  RowContentProps,
  'isDestructive' | 'isSelected'
> {
  value: boolean;
  onChange: (value: boolean) => unknown;
  /** Disables the switch and replaces description. */
  disabledReason?: string;
}

/** The whole row is the switch, so the track is drawn and not a nested control. */
export function SwitchRow({
  label,
  icon,
  description,
  value,
  onChange,
  disabledReason,
}: SwitchRowProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const detail = disabledReason ?? description;
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={value}
      disabled={Boolean(disabledReason)}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <RowContent label={label} icon={icon} description={detail} />
      <View
        style={[
          styles.track,
          value && styles.checkedTrack,
          Boolean(disabledReason) && styles.disabledTrack,
        ]}>
        <View style={styles.thumb}>
          {value && <Icon name="check" size={16} />}
        </View>
      </View>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      minHeight: 60,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: 10,
    },
    texts: {flex: 1},
    value: {maxWidth: '40%'},
    track: {
      width: 52,
      padding: spacing.xs,
      borderRadius: radii.pill,
      backgroundColor: palette.controlBorder,
    },
    checkedTrack: {alignItems: 'flex-end', backgroundColor: palette.primary},
    disabledTrack: {opacity: 0.4},
    thumb: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.card,
    },
  });
