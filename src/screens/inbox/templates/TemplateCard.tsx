import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {AppText, Card, joinLabels} from '../../../components';
import {type Palette, spacing, useThemedStyles} from '../../../theme';

interface TemplateCardProps {
  title: string;
  body: string;
  onPress: () => void;
}

export function TemplateCard({
  title,
  body,
  onPress,
}: TemplateCardProps): ReactElement {
  const styles = useThemedStyles(buildStyles);
  return (
    <Card label={joinLabels(title, body)} onPress={onPress} style={styles.card}>
      <AppText variant="bodyStrong">{title}</AppText>
      <AppText variant="small" color="secondaryText" numberOfLines={2}>
        {body}
      </AppText>
    </Card>
  );
}

const buildStyles = (palette: Palette) =>
  StyleSheet.create({
    card: {
      gap: 0,
      paddingVertical: spacing.md,
      borderWidth: 1,
      borderColor: palette.divider,
    },
  });
