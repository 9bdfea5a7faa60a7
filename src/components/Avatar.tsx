import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radii, useThemedStyles} from '../theme';
import type {Palette} from '../theme';
import {getInitials} from '../utils/formatText';
import {AppText} from './AppText';

const LARGE_MIN_SIZE = 60;

interface AvatarProps {
  name: string;
  size?: number;
  hasRing?: boolean;
}

export function Avatar({name, size = 44, hasRing}: AvatarProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View
      aria-hidden
      style={[
        styles.circle,
        hasRing && styles.ring,
        {width: size, height: size},
      ]}>
      <AppText
        variant={size >= LARGE_MIN_SIZE ? 'title' : 'bodyStrong'}
        color="accentText"
        maxScale={1}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    circle: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: palette.tint,
    },
    ring: {borderWidth: 3, borderColor: palette.decoration},
  });
