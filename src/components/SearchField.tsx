import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from './IconButton';
import {InputBox} from './InputBox';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  maxLength?: number;
}

export function SearchField({
  placeholder,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  return (
    <InputBox
      {...inputProps}
      role="searchbox"
      icon="magnify"
      isRounded
      placeholder={placeholder ?? inputProps.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        inputProps.value ? (
          <IconButton
            label={t('fields.clearSearch')}
            icon="close-circle"
            color="secondaryText"
            onPress={() => inputProps.onChangeText('')}
          />
        ) : null
      }
    />
  );
}
