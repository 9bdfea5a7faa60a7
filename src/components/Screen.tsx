import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {ScreenBodyContext, useBottomInset} from './screenContext';
import {ScreenFooter, ScreenFrame} from './ScreenFrame';
import type {ScreenProps} from './ScreenFrame';

/** A full-width body that does not scroll and shrinks for the keyboard. */
export function Screen({
  footer,
  children,
  ...frameProps
}: ScreenProps): ReactElement {
  const bottomInset = useBottomInset();
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.body}>
        <View style={[styles.body, !footer && {paddingBottom: bottomInset}]}>
          <ScreenBodyContext value>{children}</ScreenBodyContext>
        </View>
        {footer ? (
          <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter>
        ) : null}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: {flex: 1},
});
