import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';
import type {ReactElement} from 'react';
import {usePalette} from '../theme';
import type {ColorName} from '../theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative glyph. The surrounding control or text carries the meaning. */
export function Icon({
  name,
  size = 24,
  color = 'accentText',
}: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={palette[color]}
    />
  );
}
