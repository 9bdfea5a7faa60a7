import {useEffect, useRef} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {ScrollView, TextInput, View} from 'react-native';
import type {StyleProp, ViewStyle} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';

/** Room above a focused input for its label. */
const FIELD_LABEL_HEIGHT = 40;

interface OverlayScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The body of an Overlay. It keeps the focused input in view when the keyboard shrinks it. */
export function OverlayScrollView({
  contentStyle,
  children,
}: OverlayScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (contentRef.current) {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          contentRef.current,
          (_x, y) =>
            scrollViewRef.current?.scrollTo({y: y - FIELD_LABEL_HEIGHT}),
        );
      }
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
