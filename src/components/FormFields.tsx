import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import type {FieldPath, FieldValues, UseControllerProps} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {parseTypedDate, parseTypedTime} from '../utils/parseDate';
import {DateField} from './DateField';
import type {ParsedFieldProps} from './DateField';
import type {FieldTexts} from './FieldFrame';
import {TextField} from './TextField';
import type {TextFieldProps} from './TextField';
import {TimeField} from './TimeField';

type Binding<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  UseControllerProps<Values, Name>,
  'control' | 'name' | 'rules'
>;

/** Binds a string field. validateFormat runs on non-empty values, before rules.validate. */
function useBoundField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  {control, name, rules}: Binding<Values, Name>,
  validateFormat?: (value: string) => true | string,
): Omit<ParsedFieldProps, 'label'> & {onBlur: () => void} {
  const {t} = useTranslation();
  const validate = rules?.validate;
  const {field, fieldState} = useController({
    control,
    name,
    rules: {
      ...rules,
      validate: {
        format: value => !value || validateFormat?.(value),
        ...(typeof validate === 'function' ? {validate} : validate),
      },
    },
  });
  return {
    ref: field.ref,
    value: field.value ?? '',
    onChange: field.onChange,
    onBlur: field.onBlur,
    error:
      fieldState.error && (fieldState.error.message || t('fields.required')),
  };
}

export function FormTextField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  control,
  name,
  rules,
  ...fieldProps
}: Binding<Values, Name> &
  Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>): ReactElement {
  const {onChange, ...field} = useBoundField({control, name, rules});
  return <TextField {...fieldProps} {...field} onChangeText={onChange} />;
}

export function FormDateField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  label,
  hint,
  ...binding
}: Binding<Values, Name> & Omit<FieldTexts, 'error'>): ReactElement {
  const {t} = useTranslation();
  const field = useBoundField(
    binding,
    value => parseTypedDate(value) === value || t('fields.invalidDate'),
  );
  return <DateField {...field} label={label} hint={hint} />;
}

export function FormTimeField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({
  label,
  hint,
  ...binding
}: Binding<Values, Name> & Omit<FieldTexts, 'error'>): ReactElement {
  const {t} = useTranslation();
  const field = useBoundField(
    binding,
    value => parseTypedTime(value) === value || t('fields.invalidTime'),
  );
  return <TimeField {...field} label={label} hint={hint} />;
}
