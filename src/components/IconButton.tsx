import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {radii, sizes, useLayout, usePalette} from '../theme';
import type {ColorName} from '../theme';
import {Icon} from './Icon';
import type {IconName} from './Icon';
import {Touchable} from './Touchable';
import type {PressHandler} from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: PressHandler;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
  /** Disables the button and is spoken by screen readers. */
  disabledReason?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  color = 'accentText',
  fill,
  size = sizes.touchTarget,
  disabledReason,
}: IconButtonProps): ReactElement {
  const palette = usePalette();
  const {isLargeText} = useLayout();
  return (
    <Touchable
      label={label}
      accessibilityHint={disabledReason}
      disabled={Boolean(disabledReason)}
      onPress={onPress}
      style={[
        styles.button,
        {width: size, height: size},
        fill && {backgroundColor: palette[fill]},
        Boolean(disabledReason) && styles.disabled,
      ]}>
      <Icon
        name={icon}
        size={size * (isLargeText ? 2 / 3 : 1 / 2)}
        color={color}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: {opacity: 0.4},
});
