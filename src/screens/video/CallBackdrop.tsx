import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Defs, RadialGradient, Rect, Stop} from 'react-native-svg';
import {Icon} from '../../components';
import {usePalette} from '../../theme';

/** Stands where there is no video to show. */
export function CallBackdrop(): ReactElement {
  const {callGlow, callPage} = usePalette();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id="callGlow" cx="50%" cy="42%" r="70%">
              <Stop offset="0" stopColor={callGlow} />
              <Stop offset="1" stopColor={callPage} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#callGlow)" />
        </Svg>
      </View>
      <Icon name="account" size={200} color="controlBorder" />
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: {alignItems: 'center', justifyContent: 'center'},
});
