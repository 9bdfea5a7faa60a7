import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Icon, joinLabels, Touchable} from '../../components';
import {useLanguage} from '../../i18n';
import {
  type Palette,
  radii,
  sizes,
  spacing,
  useThemedStyles,
} from '../../theme';
import {formatFileSize} from '../../utils/formatText';

interface DocumentRowProps {
  name: string;
  sizeBytes: number;
  onPress?: () => void;
}

export function DocumentRow({
  name,
  sizeBytes,
  onPress,
}: DocumentRowProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  const size = formatFileSize(sizeBytes, useLanguage());
  const content = (
    <>
      <Icon name="file-pdf-box" size={30} />
      <View style={styles.texts}>
        <AppText variant="label" isIdentifier>
          {name}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {size}
        </AppText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable
      label={joinLabels(name, size)}
      onPress={onPress}
      style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      minHeight: sizes.control,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: 10,
      paddingVertical: spacing.sm,
      borderRadius: radii.md,
      backgroundColor: palette.tint,
    },
    texts: {flex: 1},
  });
