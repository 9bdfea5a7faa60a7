import type {ReactElement} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField, SectionCard} from '../../components';
import type {PracticeValues} from './practiceForm';

const PHONE_PATTERN = /^\s*\+?[ ()-]*(\d[ ()-]*){6,15}$/;

export function PracticeContactFields({
  control,
}: {
  control: Control<PracticeValues>;
}): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const pattern = {value: PHONE_PATTERN, message: t('practice.phoneInvalid')};
  const phoneProps = {
    control,
    inputMode: 'tel',
    autoComplete: 'off',
    maxLength: 20,
  } as const;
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
        name="phone"
        rules={{required: true, pattern}}
        label={t('practice.phone')}
        icon="phone-outline"
      />
      <FormTextField
        {...phoneProps}
        name="outOfHoursPhone"
        rules={{pattern}}
        label={t('common:fields.optional', {
          label: t('practice.outOfHoursPhone'),
        })}
        hint={t('practice.outOfHoursHint')}
        icon="weather-night"
      />
    </SectionCard>
  );
}
