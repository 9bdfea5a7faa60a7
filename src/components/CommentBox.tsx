import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {type Palette, radii, spacing, useThemedStyles} from '../theme';

interface CommentBoxProps {
  author: string | null;
  text: string;
}

export function CommentBox({author, text}: CommentBoxProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <View accessible style={styles.box}>
      {author && (
        <AppText variant="label" color="accentText">
          {author}
        </AppText>
      )}
      <AppText variant="small">{text}</AppText>
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    box: {
      padding: spacing.md,
      borderRadius: radii.md,
      backgroundColor: palette.tint,
    },
  });
