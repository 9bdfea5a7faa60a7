import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useLayout} from '../theme';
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
  label,
  placeholder = label,
  ...inputProps
}: SearchFieldProps): ReactElement {
  const {t} = useTranslation();
  const {isLargeText} = useLayout();
  return (
    <InputBox
      {...inputProps}
      label={label}
      role="searchbox"
      icon="magnify"
      isRounded
      // A placeholder cannot wrap, and large text leaves room for one word.
      placeholder={isLargeText ? t('fields.search') : placeholder}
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
