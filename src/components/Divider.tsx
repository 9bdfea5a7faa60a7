import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useThemedStyles} from '../theme';
import type {Palette} from '../theme';

export function Divider(): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return <View style={styles.line} />;
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    line: {height: 1, backgroundColor: palette.divider},
  });
