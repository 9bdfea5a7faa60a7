import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField, SectionCard} from '../../components';
import {usePhoneFieldProps} from '../../hooks/usePhoneFieldProps';
import type {PracticeValues} from './practiceForm';

export function PracticeContactFields({
  control,
}: {
  control: Control<PracticeValues>;
}): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const phoneProps = usePhoneFieldProps();
  return (
    <SectionCard icon="hospital-building" title={t('practice.contact')}>
      <FormTextField
        control={control}
        name="name"
        rules={{validate: value => value.trim() !== ''}}
        label={t('practice.name')}
        maxLength={100}
      />
      <FormTextField
        control={control}
        name="address"
        label={t('common:fields.optional', {label: t('practice.address')})}
        icon="map-marker-outline"
        maxLength={200}
      />
      <FormTextField
        {...phoneProps}
        control={control}
        name="phone"
        rules={{...phoneProps.rules, required: true}}
        label={t('practice.phone')}
        icon="phone-outline"
      />
      <FormTextField
        {...phoneProps}
        control={control}
        name="outOfHoursPhone"
        label={t('common:fields.optional', {
          label: t('practice.outOfHoursPhone'),
        })}
        hint={t('practice.outOfHoursHint')}
        icon="weather-night"
      />
    </SectionCard>
  );
}
