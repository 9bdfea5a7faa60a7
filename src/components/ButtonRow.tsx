import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, type ButtonProps} from './Button';
import {spacing} from '../theme';

/** Buttons side by side, which wrap when their labels do not fit. */
export function ButtonRow({
  buttons,
}: {
  buttons: (ButtonProps | false)[];
}): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map(
        button =>
          button && (
            <Button key={button.label} {...button} style={styles.button} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  button: {flexGrow: 1},
});
