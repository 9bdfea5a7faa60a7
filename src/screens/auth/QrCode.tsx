import {type ReactElement, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path, Rect} from 'react-native-svg';
import {encode} from 'uqr';
import {radii, usePalette} from '../../theme';

const SIZE = 196;
/** ISO/IEC 18004 requires a margin of four modules. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** Black on white in both themes, because not every scanner reads an inverted code. */
export function QrCode({
  value,
  label,
}: {
  value: string;
  label: string;
}): ReactElement {
  const palette = usePalette();
  const {size, path} = useMemo(() => {
    const qrCode = encode(value, {border: QUIET_ZONE_MODULE_COUNT});
    const modules = qrCode.data.flatMap((row, y) =>
      row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : '')),
    );
    return {size: qrCode.size, path: modules.join('')};
  }, [value]);
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={palette.onBrand} />
        <Path d={path} fill={palette.mediaBackdrop} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {alignSelf: 'center', borderRadius: radii.md, overflow: 'hidden'},
});
