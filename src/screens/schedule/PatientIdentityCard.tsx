import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  type Action,
  AppText,
  Avatar,
  Card,
  Icon,
  type IconName,
  joinLabels,
} from '../../components';
import {useDateFormatter} from '../../hooks/useDateFormatter';
import {spacing, useLayout} from '../../theme';

interface PatientIdentityCardProps {
  name: string;
  birthDate: string;
  action: Action;
  actionIcon: IconName;
}

export function PatientIdentityCard({
  name,
  birthDate,
  action,
  actionIcon,
}: PatientIdentityCardProps): ReactElement {
  const birthText = useDateFormatter().formatBirthDate(birthDate);
  const {isLargeText} = useLayout();
  return (
    <Card
      label={joinLabels(name, birthText, action.label)}
      onPress={action.onPress}
      style={styles.card}>
      {!isLargeText && <Avatar name={name} />}
      <View style={styles.texts}>
        <AppText variant="heading">{name}</AppText>
        <AppText variant="small" color="secondaryText">
          {birthText}
        </AppText>
      </View>
      <Icon name={actionIcon} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
