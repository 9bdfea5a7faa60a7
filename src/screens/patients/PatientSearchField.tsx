import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_SEARCH_LENGTH} from '../../api/patients';
import {SearchField} from '../../components';

interface PatientSearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function PatientSearchField(
  props: PatientSearchFieldProps,
): ReactElement {
  const {t} = useTranslation('patients');
  return (
    <SearchField
      {...props}
      label={t('search.label')}
      placeholder={t('search.placeholder')}
      maxLength={MAX_SEARCH_LENGTH}
    />
  );
}
