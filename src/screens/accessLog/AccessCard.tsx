import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Avatar, Card, joinLabels} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../theme';

interface AccessCardProps {
  actorName: string;
  roleLabel: string;
  accessedAt: string;
  lines: string[];
}

export function AccessCard({
  actorName,
  roleLabel,
  accessedAt,
  lines,
}: AccessCardProps): ReactElement {
  const {isLargeText} = useLayout();
  const time = useDateFormatter().formatTime(accessedAt);
  return (
    <Card
      label={joinLabels(actorName, roleLabel, time, ...lines)}
      style={styles.card}>
      {!isLargeText && <Avatar name={actorName} />}
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{actorName}</AppText>
        <AppText
          variant="small"
          color="accentText">{`${roleLabel} · ${time}`}</AppText>
        {lines.map(line => (
          <AppText key={line} variant="small" color="secondaryText">
            {line}
          </AppText>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', gap: spacing.md},
  texts: {flex: 1, gap: 2},
});
