import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, toneColors, usePalette} from '../theme';
import type {Tone} from '../theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** A decorative icon on a tinted square or circle. */
export function IconTile({
  icon,
  tone = 'info',
  size = 44,
  isRound,
}: IconTileProps): ReactElement {
  const palette = usePalette();
  const {text, fill} = toneColors[tone];
  return (
    <View
      style={[
        styles.tile,
        isRound && styles.round,
        {width: size, height: size, backgroundColor: palette[fill]},
      ]}>
      <Icon name={icon} size={size / 2} color={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  round: {borderRadius: radii.pill},
});
