import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {FreeSlot} from '../../../api/slots';
import {AppText, joinLabels, Touchable} from '../../../components';
import {useDateFormatter} from '../../../hooks/useDateFormatter';
import {type Palette, radii, spacing, useThemedStyles} from '../../../theme';

interface FreeSlotTileProps {
  slot: FreeSlot;
  isSelected: boolean;
  onPress: () => void;
}

export function FreeSlotTile({
  slot,
  isSelected,
  onPress,
}: FreeSlotTileProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const time = useDateFormatter().formatTime(slot.start);
  const color = isSelected ? 'onPrimary' : 'text';
  return (
    <Touchable
      role="radio"
      label={joinLabels(time, slot.staffName)}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}>
      <AppText variant="bodyStrong" color={color}>
        {time}
      </AppText>
      <AppText variant="caption" color={color} align="center">
        {slot.staffName}
      </AppText>
    </Touchable>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      alignItems: 'center',
      padding: spacing.sm,
      borderWidth: 1,
      borderColor: palette.primary,
      borderRadius: radii.sm,
      backgroundColor: palette.card,
    },
    selected: {backgroundColor: palette.primary},
  });
