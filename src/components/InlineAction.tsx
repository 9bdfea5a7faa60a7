import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../theme';
import type {ColorName} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';
import type {PressHandler} from './Touchable';

export interface Action {
  label: string;
  onPress: PressHandler;
}

/** An underlined action beneath a message, with a full-size touch target. */
export function InlineAction({
  label,
  onPress,
  color = 'accentText',
}: Action & {color?: ColorName}): ReactElement {
  return (
    <Touchable label={label} onPress={onPress} style={styles.action}>
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  label: {textDecorationLine: 'underline'},
});
