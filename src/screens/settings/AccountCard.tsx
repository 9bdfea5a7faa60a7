import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText, Avatar, Card, MAX_CONTROL_TEXT_SCALE} from '../../components';
import {useAccount} from '../../hooks/useAccount';
import {spacing, useLayout} from '../../theme';

export function AccountCard(): ReactElement {
  const {t} = useTranslation(['settings', 'common']);
  const {user, role, practice} = useAccount();
  const {isLargeText} = useLayout();
  return (
    <Card>
      <View accessible style={styles.row}>
        {!isLargeText && <Avatar name={user.displayName} size={56} hasRing />}
        <View style={styles.texts}>
          <AppText variant="heading">{user.displayName}</AppText>
          <AppText variant="small" color="secondaryText">
            {t(`common:roles.${role}`)} · {practice.name}
          </AppText>
          <AppText
            selectable
            variant="small"
            color="secondaryText"
            maxScale={MAX_CONTROL_TEXT_SCALE}>
            {t('username', {username: user.username})}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  texts: {flex: 1},
});
