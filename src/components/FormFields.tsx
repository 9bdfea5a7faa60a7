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

const DATE_FORMAT = {
  parse: parseTypedDate,
  errorKey: 'fields.invalidDate',
} as const;
const TIME_FORMAT = {
  parse: parseTypedTime,
  errorKey: 'fields.invalidTime',
} as const;

/** Binds a string field. format is checked on non-empty values, before rules.validate. */
function useBoundField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(
  {control, name, rules}: Binding<Values, Name>,
  format?: typeof DATE_FORMAT | typeof TIME_FORMAT,
): Omit<ParsedFieldProps, 'label'> & {onBlur: () => void} {
  const {t} = useTranslation();
  const validate = rules?.validate;
  const {field, fieldState} = useController({
    control,
    name,
    rules: {
      ...rules,
      validate: {
        format: value =>
          !value ||
          !format ||
          format.parse(value) === value ||
          t(format.errorKey),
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

type FormParsedFieldProps<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
> = Binding<Values, Name> & Omit<FieldTexts, 'error'>;

export function FormDateField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(props: FormParsedFieldProps<Values, Name>): ReactElement {
  const field = useBoundField(props, DATE_FORMAT);
  return <DateField {...field} label={props.label} hint={props.hint} />;
}

export function FormTimeField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>(props: FormParsedFieldProps<Values, Name>): ReactElement {
  const field = useBoundField(props, TIME_FORMAT);
  return <TimeField {...field} label={props.label} hint={props.hint} />;
}
