import type {ReactElement} from 'react';
import {Controller, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ChoiceChips,
  FormDateField,
  MenuGroup,
  MenuRow,
  ScrollScreen,
} from '../../components';
import {useStaffAccounts} from '../../hooks/staff';
import {
  ACCESS_SUBJECTS,
  type AccessLogFilterValues,
} from '../../types/accessLog';
import type {ScreenProps} from '../../types/routes';

export function AccessLogFilterScreen({
  navigation,
  route,
}: ScreenProps<'AccessLogFilter'>): ReactElement {
  const {t} = useTranslation('accessLog');
  const {items: staff} = useStaffAccounts();
  const patient = route.params?.patient;
  const {control, handleSubmit} = useForm<AccessLogFilterValues>({
    defaultValues: route.params,
  });
  const allOption = {value: '', label: t('filter.all')};
  return (
    <ScrollScreen
      title={t('filter.title')}
      subtitle={t('title')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('filter.apply')}
          onPress={handleSubmit(values =>
            navigation.popTo('AccessLog', {...values, patient}),
          )}
        />
      }>
      <MenuGroup>
        <MenuRow
          icon="account-search-outline"
          label={t('filter.patient')}
          description={patient?.name ?? t('filter.all')}
          onPress={() => navigation.navigate('AccessLogPatient')}
        />
      </MenuGroup>
      <Controller
        control={control}
        name="actorId"
        render={({field}) => (
          <ChoiceChips
            label={t('filter.staff')}
            options={[
              allOption,
              ...staff.map(({id, displayName}) => ({
                value: id,
                label: displayName,
              })),
            ]}
            value={field.value ?? ''}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="subject"
        render={({field}) => (
          <ChoiceChips
            label={t('filter.subject')}
            options={[
              allOption,
              ...ACCESS_SUBJECTS.map(value => ({
                value,
                label: t(`subjects.${value}`),
              })),
            ]}
            value={field.value ?? ''}
            onChange={field.onChange}
          />
        )}
      />
      <FormDateField
        control={control}
        name="fromDate"
        label={t('filter.fromDate')}
      />
      <FormDateField
        control={control}
        name="toDate"
        label={t('filter.toDate')}
      />
      <Button
        variant="text"
        label={t('filter.clear')}
        onPress={() => navigation.popTo('AccessLog', {})}
      />
    </ScrollScreen>
  );
}
