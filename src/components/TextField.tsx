import {useState} from 'react';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {FieldFrame} from './FieldFrame';
import type {FieldTexts} from './FieldFrame';
import {IconButton} from './IconButton';
import {InputBox} from './InputBox';
import type {InputBoxProps} from './InputBox';

export interface TextFieldProps
  extends
    FieldTexts,
    Omit<InputBoxProps, 'trailing' | 'isInvalid' | 'isRounded'> {
  value: string;
  onChangeText: (text: string) => void;
  isPassword?: boolean;
  /** Shows the length of value beside maxLength. */
  hasCounter?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  isPassword = false,
  hasCounter = false,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const {t} = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const {value, maxLength, multiline} = inputProps;
  const counter =
    hasCounter && maxLength
      ? t('fields.characterCount', {length: value.length, maxLength})
      : undefined;
  return (
    <FieldFrame label={label} hint={hint} error={error} counter={counter}>
      <InputBox
        label={label}
        accessibilityHint={error || hint}
        isInvalid={Boolean(error)}
        style={[multiline && styles.multiline, style]}
        {...(isPassword && {
          secureTextEntry: !isRevealed,
          autoCapitalize: 'none',
          autoCorrect: false,
          trailing: (
            <IconButton
              label={t(
                isRevealed ? 'fields.hidePassword' : 'fields.showPassword',
              )}
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          ),
        })}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {minHeight: 112, textAlignVertical: 'top'},
});
