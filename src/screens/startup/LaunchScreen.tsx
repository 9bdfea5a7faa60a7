import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BrandMark} from '../../components';
import {type Palette, useThemedStyles} from '../../theme';

/** Continues the native launch screen while the keychain is read. */
export function LaunchScreen(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View style={styles.page}>
      <BrandMark size={96} />
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    page: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.brandPage,
    },
  });
