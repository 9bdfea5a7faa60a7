import {useRef} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, StyleSheet} from 'react-native';
import type {PressableProps, StyleProp, ViewStyle} from 'react-native';

/** When the handler returns a promise, presses are ignored until it settles. */
export type PressHandler = () => unknown;

interface TouchableProps extends Omit<
  PressableProps,
  'onPress' | 'style' | 'children'
> {
  label: string;
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: one labelled focus stop with pressed feedback. */
export function Touchable({
  label,
  onPress,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const isPendingRef = useRef(false);

  function handlePress(): void {
    if (isPendingRef.current) {
      return;
    }
    const result = onPress();
    if (result instanceof Promise) {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.7},
});
