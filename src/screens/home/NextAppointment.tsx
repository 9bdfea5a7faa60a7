import {useNavigation} from '@react-navigation/native';
import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Home} from '../../api/home';
import {
  AppText,
  Button,
  Card,
  ListSkeleton,
  Notice,
  SectionHeading,
} from '../../components';
import {getFailureMessage} from '../../i18n';
import {spacing} from '../../theme';
import {AppointmentCard} from '../appointments/AppointmentCard';

interface NextAppointmentProps {
  query: UseQueryResult<Home>;
}

function NextAppointmentContent({query}: NextAppointmentProps): ReactElement {
  const {t} = useTranslation(['home', 'common']);
  const navigation = useNavigation();
  if (!query.data) {
    return query.isError ? (
      <Notice
        tone="warning"
        title={t('loadFailed')}
        message={getFailureMessage(query.error)}
        action={{label: t('common:actions.retry'), onPress: query.refetch}}
      />
    ) : (
      <ListSkeleton rowCount={1} />
    );
  }
  if (query.data.nextAppointment) {
    return <AppointmentCard appointment={query.data.nextAppointment} hasDate />;
  }
  return (
    <Card>
      <AppText color="secondaryText">{t('noAppointment')}</AppText>
      <Button
        variant="outline"
        icon="plus"
        label={t('bookAppointment')}
        onPress={() => navigation.navigate('BookAppointment')}
      />
    </Card>
  );
}

export function NextAppointment({query}: NextAppointmentProps): ReactElement {
  const {t} = useTranslation('home');
  return (
    <View style={styles.section}>
      <SectionHeading title={t('nextAppointment')} />
      <NextAppointmentContent query={query} />
    </View>
  );
}

const styles = StyleSheet.create({section: {gap: spacing.md}});
