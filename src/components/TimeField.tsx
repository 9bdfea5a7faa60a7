import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {parseTypedTime} from '../utils/parseDate';
import type {ParsedFieldProps} from './DateField';
import {TextField} from './TextField';

function normalizeTime(text: string): string {
  return parseTypedTime(text) ?? text;
}

/** Accepts 8, 830 or 8.30. value is HH:mm when valid, otherwise the typed text. */
export function TimeField({
  value,
  onChange,
  ...fieldProps
}: ParsedFieldProps): ReactElement {
  const {t} = useTranslation();
  const [typedText, setTypedText] = useState(value);
  return (
    <TextField
      {...fieldProps}
      icon="clock-outline"
      placeholder={t('fields.timePlaceholder')}
      inputMode="decimal"
      maxLength={5}
      selectTextOnFocus
      value={normalizeTime(typedText) === value ? typedText : value}
      onChangeText={text => {
        setTypedText(text);
        onChange(normalizeTime(text));
      }}
      onBlur={() => setTypedText(value)}
    />
  );
}
