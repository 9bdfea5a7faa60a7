import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {usePalette} from '../theme';
import type {ColorName} from '../theme';

const BUBBLE_PATH =
  'M32 3C15.4 3 2 15 2 30c0 8.3 4.1 15.7 10.6 20.6L10 62l13.5-6.1c2.7.7 5.5 1.1 8.5 1.1 16.6 0 30-12 30-27S48.6 3 32 3Z';
const PLUS_PATH =
  'M28 18a4 4 0 0 1 8 0v8h8a4 4 0 0 1 0 8h-8v8a4 4 0 0 1-8 0v-8h-8a4 4 0 0 1 0-8h8Z';

interface BrandMarkProps {
  size?: number;
  color?: ColorName;
}

export function BrandMark({
  size = 64,
  color = 'onBrand',
}: BrandMarkProps): ReactElement {
  const palette = usePalette();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Path
          d={`${BUBBLE_PATH} ${PLUS_PATH}`}
          fill={palette[color]}
          fillRule="evenodd"
        />
      </Svg>
    </View>
  );
}
