import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {BrandMark, ScrollScreen} from '../../components';
import {useHome} from '../../hooks/home';
import {readableColumn, spacing} from '../../theme';
import {EmergencyCallBanner} from '../emergency/EmergencyCallBanner';
import {ProfileSwitcher} from '../family/ProfileSwitcher';
import {CounterStrip} from './CounterStrip';
import {FeatureTiles} from './FeatureTiles';
import {GreetingPanel} from './GreetingPanel';
import {NextAppointment} from './NextAppointment';
import {OtherProfileMessages} from './OtherProfileMessages';

export function HomeScreen(): ReactElement {
  const {t} = useTranslation('home');
  const query = useHome();
  return (
    <ScrollScreen
      title={t('title')}
      leading={<BrandMark size={28} />}
      actions={<ProfileSwitcher />}
      background="brand"
      banner={<EmergencyCallBanner />}
      onRefresh={query.refetch}
      contentStyle={styles.content}>
      <GreetingPanel />
      <CounterStrip home={query.data} />
      <View style={styles.body}>
        <OtherProfileMessages home={query.data} />
        <FeatureTiles />
        <NextAppointment query={query} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: {maxWidth: '100%', gap: 0, padding: 0},
  body: {...readableColumn, gap: spacing.lg, padding: spacing.lg},
});
